import { EMAIL_CODE_LIFETIME_MINUTES } from '@portal/domain';
import type { MailWording } from './mail-wording-en';

export const SPANISH_MAIL_WORDING: MailWording = {
  accountMails: {
    account_deleted: {
      subject: 'Se eliminó su cuenta del portal',
      text: 'Se eliminó su cuenta del portal del paciente. Su consultorio conserva sus propios expedientes.',
    },
    email_changed: {
      subject: 'Se cambió su correo del portal',
      text: 'Su cuenta del portal del paciente ahora usa otro correo electrónico.',
    },
    password_changed: {
      subject: 'Se cambió su contraseña del portal',
      text: 'Se cambió la contraseña de su cuenta del portal del paciente.',
    },
    recovery_code_used: {
      subject: 'Se usó un código de recuperación del portal',
      text: 'Alguien inició sesión en su cuenta del portal del paciente con uno de sus códigos de recuperación.',
    },
    recovery_codes_replaced: {
      subject: 'Se reemplazaron sus códigos de recuperación del portal',
      text: 'Su cuenta del portal del paciente tiene nuevos códigos de recuperación. Los anteriores ya no funcionan.',
    },
    sign_up_repeated: {
      subject: 'Usted ya tiene una cuenta del portal',
      text: 'Alguien intentó crear una cuenta del portal del paciente con este correo, que ya tiene una. Inicie sesión o elija "Olvidé mi contraseña". Luego escriba su código de invitación en "Agregar paciente".',
    },
    two_step_disabled: {
      subject: 'Se desactivó la verificación en dos pasos',
      text: 'Ya no necesita un código para iniciar sesión en su cuenta del portal del paciente.',
    },
    two_step_enabled: {
      subject: 'Se activó la verificación en dos pasos',
      text: 'Ahora necesita un código de una app de autenticación para iniciar sesión en su cuenta del portal del paciente.',
    },
  },
  accountAdvice: 'Si no esperaba este mensaje, llame a su consultorio.',
  codeMails: {
    verify_email: {
      subject: 'Confirme su correo electrónico',
      text: 'Escriba este código en el portal del paciente para confirmar su correo electrónico:',
    },
    reset_password: {
      subject: 'Restablezca su contraseña del portal',
      text: 'Escriba este código en el portal del paciente para elegir una contraseña nueva:',
    },
    claim_email: {
      subject: 'Termine de crear su cuenta del portal',
      text: 'Escriba este código en el portal del paciente para crear una cuenta con este correo:',
    },
  },
  codeAdvice: `Sirve una sola vez, durante ${EMAIL_CODE_LIFETIME_MINUTES} minutos. No lo comparta con nadie, ni siquiera con su consultorio. Si no lo pidió, ignore este mensaje.`,
};
