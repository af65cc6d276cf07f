export const offline = {
  accessEndedTitle: 'Your access has changed',
  accessEnded:
    "You no longer have access to a patient's records at a practice. Those records, and any unsent messages about that patient to that practice, were removed from this device. Call the practice if you have questions.",
  dismiss: 'Got it',
} as const;
