export const alerts = {
  title: 'Alerts',
  detailTitle: 'Alert',
  severity: { info: 'Information', advisory: 'Advisory', urgent: 'Urgent' },
  network: 'Your care network',
  unread: 'Unread',
  expires: 'Ends: {{time}}',
  emptyTitle: 'No alerts',
  empty: "Health news and notices from {{name}}'s practices will appear here.",
  endedTitle: 'This alert is no longer available',
  ended: 'It may have ended or been withdrawn.',
  seeAll: 'See current alerts',
} as const;
