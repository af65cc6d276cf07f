import type * as english from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english.settings> = {
  title: 'Configuración',
  account: 'Cuenta',
  signedInAs: 'Sesión iniciada como {{email}}',
  signOut: 'Cerrar sesión',
  signOutEffect:
    'Al cerrar sesión, su información guardada y sus borradores se borran de este dispositivo.',
  unsentTitle_one: 'Hay 1 mensaje sin enviar',
  unsentTitle_other: 'Hay {{count}} mensajes sin enviar',
  unsent_one: 'Si cierra sesión ahora, se eliminará y el consultorio no lo recibirá.',
  unsent_other: 'Si cierra sesión ahora, se eliminarán y el consultorio no los recibirá.',
  staySignedIn: 'Mantener la sesión',
  confirmSignOut: 'Eliminar y cerrar sesión',
};
