import type * as english from '../en/alerts';
import type { Translation } from '../translation';

export const alerts: Translation<typeof english.alerts> = {
  title: 'Alertas',
  detailTitle: 'Alerta',
  severity: { info: 'Información', advisory: 'Aviso', urgent: 'Urgente' },
  network: 'Su red de atención médica',
  unread: 'Sin leer',
  expires: 'Termina: {{time}}',
  emptyTitle: 'No hay alertas',
  empty: 'Las noticias de salud y los avisos de los consultorios de {{name}} aparecerán aquí.',
  endedTitle: 'Esta alerta ya no está disponible',
  ended: 'Puede que haya terminado o que la hayan retirado.',
  seeAll: 'Ver las alertas actuales',
};
