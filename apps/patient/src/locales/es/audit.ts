import type * as english from '../en/audit';
import type { Translation } from '../translation';

export const audit: Translation<typeof english.audit> = {
  title: 'Quién vio este expediente',
  intro:
    'Estas son las veces que otra persona abrió el expediente de {{name}} o lo vio en una lista, como la agenda del día. Si algo no le parece correcto, llame al consultorio.',
  emptyTitle: 'Nadie más lo ha visto',
  viewers: {
    patient: 'Otra persona con acceso',
    staff: 'Un miembro del personal',
    key: 'El sistema del consultorio',
    operator: 'El equipo de soporte de la app',
    system: 'Un proceso automático',
  },
  staffAt: 'Personal de {{practice}}',
  recordAt: 'Vio el expediente que guarda {{practice}}',
};
