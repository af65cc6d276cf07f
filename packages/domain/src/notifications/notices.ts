import type { NotificationCategory, PushData } from './schemas';

interface NoticeRouting {
  /** Selects the screen that a tap opens. */
  type: PushData['type'];
  /** The toggle that applies. A notice without one always notifies, on the `urgent` channel. */
  category: NotificationCategory | null;
}

export const NOTICE_ROUTING = {
  appointment_reminder: { type: 'appointment', category: 'appointments' },
  preregistration_reminder: { type: 'preregistration', category: 'preregistration' },
  checkin_reminder: { type: 'checkin', category: 'checkin' },
  appointment_confirmed: { type: 'appointment', category: 'appointments' },
  appointment_declined: { type: 'appointment', category: 'appointments' },
  appointment_moved: { type: 'appointment', category: 'appointments' },
  appointment_cancelled: { type: 'appointment', category: 'appointments' },
  appointment_change_refused: { type: 'appointment', category: 'appointments' },
  your_turn: { type: 'your_turn', category: 'checkin' },
  message: { type: 'message', category: 'messages' },
  document: { type: 'document', category: 'documents' },
  broadcast: { type: 'broadcast', category: 'alerts' },
  urgent_broadcast: { type: 'broadcast', category: null },
  grant_ending: { type: 'grant', category: null },
} as const satisfies Record<string, NoticeRouting>;
export type NoticeKind = keyof typeof NOTICE_ROUTING;

/** A lock screen shows this text, so it holds no name, provider, time, reason or message body. */
export const NOTICE_WORDING: Record<NoticeKind, { title: string; body: string }> = {
  appointment_reminder: {
    title: 'Appointment reminder',
    body: 'A visit is coming up. Open the app for the time and place.',
  },
  preregistration_reminder: {
    title: 'Time to preregister',
    body: 'Please check your details before the upcoming visit.',
  },
  checkin_reminder: {
    title: 'Check-in is open',
    body: 'Check in from your phone when you arrive.',
  },
  appointment_confirmed: {
    title: 'Appointment confirmed',
    body: 'A visit is booked. Open the app for the time and place.',
  },
  appointment_declined: {
    title: 'Appointment request declined',
    body: "The office couldn't offer a visit. Open the app for details.",
  },
  appointment_moved: {
    title: 'Appointment changed',
    body: 'The office changed a visit. Open the app for the new details.',
  },
  appointment_cancelled: {
    title: 'Appointment canceled',
    body: 'A visit was canceled. Open the app for details.',
  },
  appointment_change_refused: {
    title: 'Appointment not changed',
    body: "The office couldn't make the change you asked for. The visit is still booked.",
  },
  your_turn: { title: "It's your turn", body: 'The office is ready for you.' },
  message: { title: 'New message', body: 'You have a new message from the office.' },
  document: { title: 'New document', body: 'The office sent you a document.' },
  broadcast: { title: 'New alert', body: 'There is a new health alert. Open the app to read it.' },
  urgent_broadcast: {
    title: 'Urgent alert',
    body: 'There is an urgent health alert. Open the app to read it now.',
  },
  grant_ending: {
    title: 'Your access ends soon',
    body: 'Your access to a record ends soon. Open the app for the date and what to do.',
  },
};
