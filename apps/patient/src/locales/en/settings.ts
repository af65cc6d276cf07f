export const settings = {
  title: 'Settings',
  account: 'Account',
  signedInAs: 'Signed in as {{email}}',
  signOut: 'Sign out',
  signOutEffect: 'Signing out removes your saved information and drafts from this device.',
  unsentTitle_one: "1 message hasn't been sent",
  unsentTitle_other: "{{count}} messages haven't been sent",
  unsent_one: "If you sign out now, it will be deleted and the office won't get it.",
  unsent_other: "If you sign out now, they will be deleted and the office won't get them.",
  staySignedIn: 'Stay signed in',
  confirmSignOut: 'Delete and sign out',
} as const;
