/** Lower values run first. */
export const JOB_PRIORITIES = {
  yourTurn: 0,
  chartNotice: 1,
  accountMail: 1,
  chartNoticeMail: 2,
  urgentBroadcast: 2,
  broadcast: 3,
  receipts: 4,
  urgentBroadcastMail: 5,
  broadcastMail: 6,
} as const;
