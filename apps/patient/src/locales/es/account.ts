import type * as english from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof english.account> = {
  currentPassword: 'Contraseña actual',
  newPassword: 'Contraseña nueva',
  savePassword: 'Guardar la contraseña',
  cancel: 'Cancelar',
  code: {
    label: 'Código del correo',
    hint: 'Sirve durante {{minutes}} minutos. Revise también su correo no deseado.',
    sent: 'Enviamos un código a {{email}}.',
    send: 'Enviarme un código',
    resend: 'Enviar un código nuevo',
    resent: 'Use el código del correo más reciente.',
  },
  email: {
    title: 'Correo electrónico',
    prompt: 'Confirme su correo',
    reason: 'Así podrá restablecer su contraseña si la olvida.',
    verified: 'Confirmado',
    unverified: 'Sin confirmar',
    confirm: 'Confirmar el correo',
    confirmed: 'Su correo está confirmado. Úselo para iniciar sesión.',
    change: 'Cambiar el correo',
    newEmail: 'Correo nuevo',
    changeHint: 'Nada cambia hasta que escriba el código que enviaremos allí.',
  },
  password: {
    title: 'Cambiar la contraseña',
    effect: 'Al guardar, se cierra la sesión en sus otros dispositivos.',
    changed: 'Su contraseña cambió y se cerró la sesión en sus otros dispositivos.',
  },
  reset: {
    title: 'Olvidé mi contraseña',
    intro: 'Escriba el correo con el que inicia sesión. Si lo confirmó, le enviaremos un código.',
    sent: 'Si {{email}} es el correo confirmado de una cuenta, recibirá un código.',
    noCodeTitle: '¿Nunca confirmó su correo?',
    noCode:
      'Pida un nuevo código de invitación a su consultorio y cree otra cuenta. Sus citas y mensajes seguirán allí.',
    done: 'Su contraseña cambió y se cerró la sesión en todos sus dispositivos.',
  },
  claim: {
    title: '¿No puede iniciar sesión con este correo?',
    intro: 'Si es suyo y nunca se confirmó, puede usarlo para crear una cuenta nueva.',
    sent: 'Enviamos un correo a {{email}}. Trae un código o le explica cómo iniciar sesión.',
    submit: 'Crear una cuenta nueva',
  },
  devices: {
    title: 'Dispositivos con sesión',
    advice: 'Si no reconoce un dispositivo, cambie su contraseña.',
    unknown: 'Dispositivo desconocido',
    current: 'Este dispositivo',
    signedIn: 'Inicio de sesión: {{time}}',
    lastUsed: 'Último uso: {{time}}',
    signOut: 'Cerrar sesión',
    signOutDevice: 'Cerrar sesión en {{name}}',
    signOutOthers: 'Cerrar las demás sesiones',
    confirm: 'Cerrar sesión ahora',
  },
  deletion: {
    title: 'Eliminar la cuenta',
    warning: 'Esto no se puede deshacer',
    effect:
      'Se cerrarán todas sus sesiones y no recibirá más recordatorios. La información guardada y los mensajes sin enviar se borran de este dispositivo.',
    keptTitle: 'Su consultorio conserva sus expedientes',
    kept: 'Eso incluye citas, mensajes, documentos y el registro de quién los abrió, con su correo. Las próximas citas no se cancelan. Para volver, pida un nuevo código de invitación.',
    confirm: 'Eliminar mi cuenta',
  },
};
