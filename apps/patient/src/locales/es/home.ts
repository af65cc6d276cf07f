import type * as english from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof english.home> = {
  title: 'Inicio',
  nextAppointment: 'Próxima cita',
  noAppointment: 'No hay próximas citas',
  noAppointmentHint:
    'Pida un horario que le convenga a {{name}} y el consultorio lo confirmará aquí.',
  nextStep: { checkIn: 'Registrar llegada', preregister: 'Hacer el prerregistro', view: 'Ver' },
  urgentPrefix: 'Urgente:',
  unreadSpoken: '{{label}}, {{unreadCount}} sin leer',
};
