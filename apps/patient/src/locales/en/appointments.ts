export const appointments = {
  title: 'Appointments',
  request: 'Request appointment',
  waitingForTime: 'Waiting for a time',
  phoneVisit: 'Phone visit',
  status: {
    requested: 'Requested',
    confirmed: 'Confirmed',
    reschedule_requested: 'Reschedule requested',
    cancel_requested: 'Cancel requested',
    cancelled: 'Canceled',
    checked_in: 'Checked in',
    completed: 'Completed',
    declined: 'Declined',
  },
} as const;
