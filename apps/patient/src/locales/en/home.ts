export const home = {
  title: 'Home',
  nextAppointment: 'Next appointment',
  noAppointment: 'No upcoming appointments',
  noAppointmentHint: 'Ask for a time that suits {{name}}, and the office will confirm it here.',
  nextStep: { checkIn: 'Check in', preregister: 'Preregister', view: 'View' },
  urgentPrefix: 'Urgent:',
  unreadSpoken: '{{label}}, {{unreadCount}} unread',
} as const;
