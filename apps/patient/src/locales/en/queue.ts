export const queue = {
  nobodyAhead: 'Nobody is ahead of {{name}}',
  peopleAhead_one: '1 person is ahead of {{name}}',
  peopleAhead_other: '{{count}} people are ahead of {{name}}',
  orderHint: 'This can change if someone with an earlier appointment arrives.',
  outdated: "You're offline, so this may be out of date.",
  delay_one: '{{provider}} is running about 1 minute late',
  delay_other: '{{provider}} is running about {{count}} minutes late',
  delayHint: {
    arriving: 'Please still check in at the usual time.',
    waiting: 'Thank you for waiting.',
    phone: 'The call may come later than planned.',
  },
  dismissCall: 'Got it',
} as const;
