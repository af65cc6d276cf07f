import type * as english from '../en/language';
import type { Translation } from '../translation';

export const language: Translation<typeof english.language> = {
  title: 'Idioma',
  device: 'El de este dispositivo',
  effect:
    'También se usa en las notificaciones y los correos. Lo que escribe el consultorio no se traduce.',
  pendingOffline: 'Las notificaciones y los correos cambiarán cuando vuelva la conexión.',
  saveFailed: 'No pudimos guardar su elección, así que solo durará hasta que cierre la app.',
};
