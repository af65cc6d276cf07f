import type * as english from '../en/app-lock';
import type { Translation } from '../translation';

export const appLock: Translation<typeof english.appLock> = {
  title: 'Bloqueo de la app',
  toggle: 'Bloquear con rostro o huella',
  availability: {
    available: 'Se pide cada vez que abre la app en este dispositivo.',
    notEnrolled:
      'Para usar el bloqueo, active el desbloqueo con rostro o huella en la configuración del dispositivo y permítalo para esta app.',
    unsupported:
      'Un navegador no puede desbloquear con rostro o huella. El bloqueo está en la app del teléfono.',
  },
  enablePrompt: 'Activar el bloqueo de la app',
  enableFailed:
    'No pudimos confirmar que es usted, así que el bloqueo sigue desactivado. Intente de nuevo.',
  lockedTitle: 'El Portal del Paciente está bloqueado',
  unlock: 'Desbloquear',
  unlockPrompt: 'Desbloquear el Portal del Paciente',
  unlockFailed:
    'No pudimos confirmar que es usted. Intente de nuevo, o cierre sesión y vuelva a entrar con su contraseña.',
};
