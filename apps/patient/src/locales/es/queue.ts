import type * as english from '../en/queue';
import type { Translation } from '../translation';

export const queue: Translation<typeof english.queue> = {
  nobodyAhead: 'No hay nadie antes de {{name}}',
  peopleAhead_one: 'Hay 1 persona antes de {{name}}',
  peopleAhead_other: 'Hay {{count}} personas antes de {{name}}',
  orderHint: 'Esto puede cambiar si llega alguien con una cita más temprana.',
  outdated: 'No tiene conexión, así que esto podría no estar actualizado.',
  delay_one: '{{provider}} lleva alrededor de 1 minuto de retraso',
  delay_other: '{{provider}} lleva unos {{count}} minutos de retraso',
  delayHint: {
    arriving: 'Aun así, registre su llegada a la hora prevista.',
    waiting: 'Gracias por esperar.',
    phone: 'Es posible que le llamen más tarde de lo previsto.',
  },
  dismissCall: 'Entendido',
};
