import type * as english from '../en/check-in';
import type { Translation } from '../translation';

export const checkIn: Translation<typeof english.checkIn> = {
  title: 'Registro de llegada',
  arrive: 'Ya llegué',
  keepTimeAndArrive: 'Mantener el horario y registrar llegada',
  hint: 'Toque el botón al llegar al consultorio. No necesita hacer fila.',
  opensToday: 'El registro de llegada abre a {{time, spanishTime}}',
  opensLater: 'El registro de llegada abre {{day, spanishDay}} a {{time, spanishTime}}',
  opensHint: 'Es decir, {{minutes}} minutos antes de la cita. El botón se activará solo.',
  offlineTitle: 'Conéctese para registrar su llegada',
  offline: 'Active el wifi o los datos móviles, o registre su llegada en la recepción.',
  lateTitle: 'Por favor, pase a la recepción',
  waiting: 'Registramos su llegada. Le avisaremos cuando sea su turno',
  waitingHint: 'El consultorio sabe que {{name}} ya llegó. Espere donde prefiera.',
  called: 'Es su turno',
  calledHint: 'Ya pueden atender a {{name}}. Pase, por favor.',
};
