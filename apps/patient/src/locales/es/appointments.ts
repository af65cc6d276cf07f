import type * as english from '../en/appointments';
import type { Translation } from '../translation';

export const appointments: Translation<typeof english.appointments> = {
  title: 'Citas',
  request: 'Solicitar cita',
  waitingForTime: 'Horario pendiente',
  neverScheduled: 'Sin programar',
  phoneVisit: 'Consulta por teléfono',
  patientWithProvider: '{{patient}} con {{provider}}',
  period: { upcoming: 'Próximas', past: 'Pasadas' },
  emptyTitle: 'Aún no hay citas',
  empty: {
    upcoming: 'Las próximas citas de {{name}} aparecerán aquí.',
    past: 'Las citas pasadas de {{name}} aparecerán aquí.',
  },
  status: {
    requested: 'Solicitada',
    confirmed: 'Confirmada',
    reschedule_requested: 'Cambio solicitado',
    cancel_requested: 'Cancelación solicitada',
    cancelled: 'Cancelada',
    checked_in: 'Llegada registrada',
    completed: 'Completada',
    declined: 'No aceptada',
  },
  askedFor: {
    firstAvailable: 'Usted pidió el primer horario disponible',
    windows: 'Usted pidió: {{windows}}',
    separator: ' o ',
    morning: '{{day}} (por la mañana)',
    afternoon: '{{day}} (por la tarde)',
    evening: '{{day}} (por la noche)',
    anyTime: '{{day}} (a cualquier hora)',
    hours: '{{day}} (de {{from}} a {{to}})',
    days: '{{from}} a {{to}}',
  },
  sentTitle: 'Solicitud enviada para {{name}}',
  sent: {
    requested:
      '{{practice}} elegirá un horario y lo confirmará aquí. Hasta entonces, no hay cita reservada.',
    reschedule_requested:
      '{{practice}} responderá aquí. Hasta entonces, se mantiene el horario original.',
  },
};

export const appointmentDetail: Translation<typeof english.appointmentDetail> = {
  title: 'Cita',
  reason: 'Motivo de la consulta',
  request: 'Su solicitud',
  newProvider: 'Con otro proveedor',
  newProviderNamed: 'Con {{provider}}',
  newVisitType: { in_person: 'Como consulta en persona', phone: 'Como consulta por teléfono' },
  newReason: 'Motivo: {{reason}}',
  cancelReason: 'Motivo de la cancelación',
  staffNote: 'Nota del consultorio',
  preregistration: 'Prerregistro',
  preregistrationOpens: 'Abre: {{time}}',
  preregStatus: { submitted: 'Enviado al consultorio', reviewed: 'Revisado por el consultorio' },
  checkIn: 'Registrar llegada',
  viewCheckIn: 'Ver el registro de llegada',
  preregister: 'Hacer el prerregistro',
  updatePreregistration: 'Actualizar el prerregistro',
  reschedule: 'Reprogramar',
  withdraw: 'Retirar la solicitud',
  unsubscribed:
    '{{name}} tiene cita, pero este consultorio ya no usa la app. Registre su llegada en la recepción y llame para cualquier cambio.',
  stage: {
    requested:
      'El consultorio recibió su solicitud y confirmará un horario aquí. Aún no hay cita reservada.',
    overdue:
      'El consultorio no respondió a tiempo a su solicitud. Por favor, llame para resolverlo.',
    confirmed: '{{name}} tiene cita. Al llegar, registre su llegada desde su teléfono.',
    confirmedByPhone:
      '{{name}} tiene cita. Tenga su teléfono a la mano. No necesita registrar su llegada.',
    reschedule_requested:
      'Usted pidió cambiar esta cita. El horario original se mantiene hasta que el consultorio responda.',
    cancel_requested:
      'Usted pidió cancelar esta cita. Sigue reservada hasta que el consultorio responda.',
    rescheduleRefused:
      'El consultorio no pudo cambiar esta cita. {{name}} conserva el horario original.',
    cancelRefused:
      'El consultorio no canceló esta cita, así que {{name}} aún la tiene. Llame si no puede asistir.',
    late: 'El registro de llegada en la app ya cerró para esta cita. Si aún va en camino, llame al consultorio.',
    waiting: 'La llegada de {{name}} está registrada. Le avisaremos cuando sea su turno.',
    called: 'Es su turno. Ya pueden atender a {{name}}.',
    elapsed: 'La hora de esta cita ya pasó.',
    completed: 'Esta consulta terminó.',
    declined:
      'El consultorio no pudo ofrecer una cita para esta solicitud. Puede pedir otra o llamar.',
    cancelledByPatient: 'Esta cita se canceló a petición suya.',
    cancelledByPractice: 'El consultorio canceló esta cita. Puede pedir un nuevo horario.',
    noShow: 'El consultorio anotó que no asistió a esta cita. Puede pedir un nuevo horario.',
  },
};

export const appointmentForm: Translation<typeof english.appointmentForm> = {
  provider: 'Proveedor',
  providerSearch: 'Buscar por nombre o especialidad',
  changeProvider: 'Cambiar',
  changeProviderSpoken: 'Cambiar de proveedor',
  noProviderMatch: 'Ningún proveedor coincide. Revise cómo lo escribió o busque una especialidad.',
  moreProviders: 'Mostrar más proveedores',
  noProvidersTitle: 'No se pueden solicitar citas',
  reason: 'Motivo',
  reasonPlaceholder: '¿Por qué necesita {{name}} una consulta?',
  visitType: 'Tipo de consulta',
  visitTypes: { in_person: 'En persona', phone: 'Por teléfono' },
  preferredTimes: 'Horarios preferidos (opcional)',
  preferredTimesHint: 'Elija hasta {{limit}}, o pediremos el primer horario disponible.',
  preferredTimesFull: 'Ya eligió {{limit}}. Quite uno para elegir otro.',
  addTime: 'Agregar un horario',
  removeTime: 'Quitar {{day}}, {{dayPart}}',
  timePassed: 'Este horario ya pasó. Quítelo o elija otro.',
  chooseDay: 'Elija un día y luego un horario',
  previousMonth: 'Mes anterior',
  nextMonth: 'Mes siguiente',
  dayParts: {
    morning: 'Por la mañana',
    afternoon: 'Por la tarde',
    evening: 'Por la noche',
    anyTime: 'A cualquier hora',
  },
  dayPartHours: '{{dayPart}}, de {{from}} a {{to}}',
  submit: 'Enviar solicitud',
  currentTime: 'Cita actual: {{time}}',
  currentTimeStands: '{{name}} conserva este horario hasta que el consultorio confirme uno nuevo.',
  cannotReschedule: 'Por ahora, esta cita no se puede cambiar en la app.',
  viewAppointment: 'Ver la cita',
};

export const cancellation: Translation<typeof english.cancellation> = {
  open: 'Cancelar',
  title: '¿Cancelar la cita de {{name}}?',
  requestOutcome: 'Su solicitud de cita con {{provider}} se cancelará de inmediato.',
  visitOutcome:
    '{{time}} con {{provider}}. Pediremos al consultorio que la cancele. Hasta entonces, sigue reservada.',
  reason: 'Motivo (opcional)',
  confirm: 'Cancelar la cita',
  keep: 'Mantener la cita',
  tooLate: 'No se puede cancelar una cita en la app cuando faltan 2 horas o menos.',
};
