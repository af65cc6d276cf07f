export const patients = {
  title: 'Choose a patient',
  switchSpoken: '{{name}}, switch patient',
  born: 'Born {{date}}',
  selected: 'Selected',
  add: 'Add patient',
  addIntro:
    'Enter the invite code that the practice gave you for this person. A code from another practice adds that practice to someone who is already here.',
  noneTitle: 'No patient is linked to your account',
  none: 'Ask your practice for an invite code, then add the patient here.',
  inviteCode: 'Invite code',
  inviteCodeHint: 'The 8 letters and numbers from your practice',
} as const;
