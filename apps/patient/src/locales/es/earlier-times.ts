import type * as english from '../en/earlier-times';
import type { Translation } from '../translation';

export const earlierTimes: Translation<typeof english.earlierTimes> = {
  waitlist: 'Avisarme si hay un horario antes',
  waitlistOff: 'Si se libera un horario anterior, puede tomarlo o conservar este.',
  waitlistOn: 'Le avisaremos si el consultorio ofrece uno. Esta cita sigue reservada.',
  waitlistOffline: 'Conéctese a internet para cambiar esto.',
  waitlistUnknown: 'Conéctese a internet para preguntar por horarios anteriores.',
  loadFailed: 'No pudimos consultar horarios anteriores. Lo intentaremos de nuevo en breve.',
  offerTitle: 'Puede adelantar la cita',
  comparison: 'Horario actual de la cita de {{name}} con {{provider}}: {{time}}.',
  deadline: 'La oferta vence: {{time}}. Será para la primera persona que acepte.',
  accept: 'Tomar este horario',
  acceptSpoken: 'Tomar este horario: {{time}}',
  decline: 'Conservar mi horario',
  offerOffline: 'Conéctese a internet para responder. Mientras tanto, la cita no cambia.',
  ended: {
    unavailable: 'Ese horario ya no está disponible',
    expired: 'La oferta para adelantar la cita venció',
  },
  stillBooked:
    'Lo sentimos. La cita de {{name}} conserva su horario: {{time}}. Le avisaremos si se ofrece otro.',
  notMoved: 'Lo sentimos. No cambiamos la cita de {{name}}.',
  dismiss: 'Entendido',
  movedTitle: 'La cita se adelantó',
  moved: 'Nuevo horario de la cita de {{name}}: {{time}}. El consultorio ya lo sabe.',
};
