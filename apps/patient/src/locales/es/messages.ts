import type * as english from '../en/messages';
import type { Translation } from '../translation';

export const messages: Translation<typeof english.messages> = {
  title: 'Mensajes',
  newMessage: 'Nuevo mensaje',
  choosePractice: '¿Para qué consultorio es?',
  unreadSpoken: '{{unreadCount}} sin leer',
  emptyTitle: 'Aún no hay mensajes',
  emptyList:
    '¿Tiene una pregunta sobre la atención de {{name}}? Escriba al consultorio en vez de llamar.',
  emptyThread:
    'Pregunte a {{practice}} sobre la atención de {{name}}. La respuesta aparecerá aquí.',
  shared: 'Otras personas con acceso al expediente de {{name}} pueden leer estos mensajes.',
  historyMissing: 'Los mensajes anteriores aún no se han cargado.',
  showEarlier: 'Mostrar mensajes anteriores',

  you: 'Usted',
  otherAccount: 'Otra cuenta',
  yourTurn: 'Ya podemos atenderle',
  state: {
    pending: 'Pendiente de envío',
    failed: 'No se envió',
    sent: 'Enviado · {{time}}',
    read: 'Leído · {{time}}',
  },
  caption: '{{sender}} · {{status}}',
  spoken: '{{sender}}: {{body}}, {{status}}',
  newMessageSpoken: 'Nuevo mensaje. {{sender}}: {{body}}',

  retry: 'Toque para reintentar',
  retrySpoken: 'No se envió: {{body}}, Toque para reintentar',
  notSentReason: 'No se envió. {{reason}}',
  unreachable: 'No pudimos conectar con el consultorio.',
  deleteSpoken: 'Eliminar el mensaje sin enviar',
  deleteTitle: '¿Eliminar este mensaje sin enviar?',
  delete: 'Eliminar',
  keep: 'Conservarlo',

  replyTime: 'Tiempo habitual de respuesta: {{replyTime}}',
  officeHours: 'Horario de atención: {{officeHours}}',
  field: 'Mensaje',
  send: 'Enviar',
  storageFailed:
    'No se envió. No pudimos guardarlo en este dispositivo. Libere espacio e intente de nuevo.',
  outboxFull: 'No se envió. Hay demasiados mensajes pendientes. Envíelos o elimínelos primero.',

  emergencyTitle: 'Esto puede ser una emergencia',
  emergency: 'No espere una respuesta. Los mensajes no se leen de inmediato.',
  crisisLine: 'Línea de crisis {{number}}',
};
