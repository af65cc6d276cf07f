export const settings = {
  title: 'Settings',
  signedInAs: 'Signed in as',
  signOut: 'Sign out',
} as const;
