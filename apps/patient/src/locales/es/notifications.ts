import type * as english from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof english.notifications> = {
  title: 'Notificaciones',
  urgentAlwaysNotify: 'Las alertas urgentes siempre le llegan, aunque desactive estas opciones.',
  saveFailed: 'Este cambio no se guardó',
  labels: {
    appointments: 'Citas',
    preregistration: 'Prerregistro',
    checkin: 'Registro de llegada',
    messages: 'Mensajes',
    alerts: 'Alertas',
    documents: 'Documentos',
    urgent: 'Alertas urgentes',
  },
  descriptions: {
    appointments: 'Cambios, y recordatorios 24 y 2 horas antes',
    preregistration: 'Un recordatorio 3 días antes de la cita',
    checkin: 'Cuando abre el registro y cuando es su turno',
    messages: 'Cuando el consultorio le escribe',
    alerts: 'Noticias de salud y avisos del consultorio',
    documents: 'Cuando el consultorio envía un documento',
  },
  permission: {
    title: 'Las notificaciones están desactivadas',
    message:
      'Los recordatorios necesitan las notificaciones. Actívelas para enterarse de citas y mensajes.',
    openSettings: 'Abrir la configuración',
    dismiss: 'Descartar',
    dismissSpoken: 'Descartar el aviso sobre las notificaciones',
  },
};
