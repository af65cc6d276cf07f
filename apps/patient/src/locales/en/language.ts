export const language = {
  title: 'Language',
  device: 'Same as this device',
  effect: 'Notifications and e-mails use it too. What the office writes is not translated.',
  pendingOffline: "Notifications and e-mails will follow when you're back online.",
  saveFailed: "We couldn't save this choice, so it lasts only until you close the app.",
} as const;
