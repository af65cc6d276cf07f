import type * as english from '../en/guardianship';
import type { Translation } from '../translation';

export const guardianship: Translation<typeof english.guardianship> = {
  title: 'Quién tiene acceso',
  intro: 'Estas personas pueden ver su expediente en la app y actuar en su nombre.',
  emptyTitle: 'Solo usted tiene acceso',
  empty: 'Para dar acceso a alguien en la app, pida un código de invitación al consultorio.',
  unavailableTitle: 'Pregunte en el consultorio',
  unavailable:
    'Solo un paciente adulto puede ver quién tiene acceso a su propio expediente. El consultorio puede ayudarle con el de {{name}}.',
  relationships: {
    self: 'Otra cuenta a su nombre',
    child: 'Madre, padre o tutor',
    dependent: 'Persona cuidadora',
    other: 'Persona autorizada',
  },
  since: '{{practice}}, desde el {{date}}',
  revoke: 'Quitar el acceso',
  revokeSpoken: 'Quitar el acceso a {{email}}',
  revokeTitle: '¿Quitar el acceso?',
  revokeEffect:
    '{{email}} perderá de inmediato el acceso al expediente de {{name}} en {{practice}}. Para recuperarlo, necesitará un nuevo código de invitación del consultorio.',
  confirmRevoke: 'Sí, quitar el acceso',
  keep: 'Mantener el acceso',
  revoked: '{{email}} ya no tiene acceso al expediente de {{name}} en {{practice}}.',
  endingTitle: 'Su acceso al expediente de {{name}} termina el {{date}}',
  ending:
    'En {{practice}}, el acceso de un tutor termina en ese cumpleaños. Pida al consultorio un código de invitación para que {{name}} tenga su propia cuenta, o pregunte si usted puede conservar el acceso.',
};
