import type { Language } from '../languages/language';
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
  earlier_offer: { type: 'appointment', category: 'appointments' },
  delay_announced: { type: 'appointment', category: 'appointments' },
  delay_cleared: { type: 'appointment', category: 'appointments' },
  your_turn: { type: 'your_turn', category: 'checkin' },
  message: { type: 'message', category: 'messages' },
  document: { type: 'document', category: 'documents' },
  broadcast: { type: 'broadcast', category: 'alerts' },
  urgent_broadcast: { type: 'broadcast', category: null },
  grant_ending: { type: 'grant', category: null },
} as const satisfies Record<string, NoticeRouting>;
export type NoticeKind = keyof typeof NOTICE_ROUTING;

/** A lock screen shows this text, so it holds no name, provider, time, reason or message body. */
type NoticeWording = Record<NoticeKind, { title: string; body: string }>;

const ENGLISH_WORDING: NoticeWording = {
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
  delay_announced: {
    title: 'The office is running late',
    body: 'A visit today may start late. Open the app for details.',
  },
  delay_cleared: {
    title: 'The office is back on time',
    body: 'A visit today is no longer delayed.',
  },
  earlier_offer: {
    title: 'An earlier time is available',
    body: 'Open the app to take it or keep your time.',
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

const SPANISH_WORDING: NoticeWording = {
  appointment_reminder: {
    title: 'Recordatorio de cita',
    body: 'Se acerca una cita. Abra la app para ver la hora y el lugar.',
  },
  preregistration_reminder: {
    title: 'Es hora del prerregistro',
    body: 'Por favor, revise sus datos antes de la próxima cita.',
  },
  checkin_reminder: {
    title: 'Ya puede registrar su llegada',
    body: 'Hágalo desde su teléfono cuando llegue.',
  },
  appointment_confirmed: {
    title: 'Cita confirmada',
    body: 'Hay una cita reservada. Abra la app para ver la hora y el lugar.',
  },
  appointment_declined: {
    title: 'Solicitud de cita no aceptada',
    body: 'El consultorio no pudo ofrecer una cita. Abra la app para ver los detalles.',
  },
  appointment_moved: {
    title: 'Cambio de cita',
    body: 'El consultorio cambió una cita. Abra la app para ver los nuevos detalles.',
  },
  appointment_cancelled: {
    title: 'Cita cancelada',
    body: 'Se canceló una cita. Abra la app para ver los detalles.',
  },
  appointment_change_refused: {
    title: 'La cita no cambió',
    body: 'El consultorio no pudo hacer el cambio que usted pidió. La cita sigue reservada.',
  },
  delay_announced: {
    title: 'El consultorio lleva retraso',
    body: 'Una cita de hoy podría empezar tarde. Abra la app para ver los detalles.',
  },
  delay_cleared: {
    title: 'El consultorio ya va a tiempo',
    body: 'Una cita de hoy ya no tiene retraso.',
  },
  earlier_offer: {
    title: 'Puede adelantar una cita',
    body: 'Abra la app para tomar el nuevo horario o conservar el suyo.',
  },
  your_turn: { title: 'Es su turno', body: 'Ya pueden atenderle en el consultorio.' },
  message: { title: 'Nuevo mensaje', body: 'Tiene un mensaje nuevo del consultorio.' },
  document: { title: 'Nuevo documento', body: 'El consultorio le envió un documento.' },
  broadcast: {
    title: 'Nueva alerta',
    body: 'Hay una nueva alerta de salud. Abra la app para leerla.',
  },
  urgent_broadcast: {
    title: 'Alerta urgente',
    body: 'Hay una alerta de salud urgente. Abra la app para leerla ahora.',
  },
  grant_ending: {
    title: 'Su acceso termina pronto',
    body: 'Su acceso a un expediente termina pronto. Abra la app para ver la fecha y qué hacer.',
  },
};

export const NOTICE_WORDING: Record<Language, NoticeWording> = {
  en: ENGLISH_WORDING,
  es: SPANISH_WORDING,
};
