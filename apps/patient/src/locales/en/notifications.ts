export const notifications = {
  title: 'Notifications',
  urgentAlwaysNotify: 'Urgent alerts always notify you, even when these are off.',
  saveFailed: "This change wasn't saved",
  /** The toggles, and the channels in Android's own settings. */
  labels: {
    appointments: 'Appointments',
    preregistration: 'Preregistration',
    checkin: 'Check-in',
    messages: 'Messages',
    alerts: 'Alerts',
    documents: 'Documents',
    urgent: 'Urgent alerts',
  },
  descriptions: {
    appointments: 'Changes, and reminders 24 and 2 hours before',
    preregistration: 'A reminder 3 days before a visit',
    checkin: "When check-in opens and when it's your turn",
    messages: 'When the office writes to you',
    alerts: 'Health news and office notices',
    documents: 'When the office sends a document',
  },
  permission: {
    title: 'Notifications are off',
    message: 'Reminders need notifications. Turn them on to hear about visits and messages.',
    openSettings: 'Open system settings',
    dismiss: 'Dismiss',
    dismissSpoken: 'Dismiss the notice about notifications',
  },
} as const;
