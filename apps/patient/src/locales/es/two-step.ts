import type * as english from '../en/two-step';
import type { Translation } from '../translation';

export const twoStep: Translation<typeof english.twoStep> = {
  title: 'Verificación en dos pasos',
  intro:
    'Agregue un código de una app de autenticación al iniciar sesión, para que su contraseña no baste para abrir sus expedientes.',
  settingsSummary: 'Un código de una app de autenticación, además de su contraseña.',
  manage: 'Administrar la verificación',
  isOn: 'La verificación en dos pasos está activada',
  isOff: 'La verificación en dos pasos está desactivada',
  needApp:
    'Necesitará una app como Google Authenticator, Microsoft Authenticator o Contraseñas de Apple.',
  start: 'Configurar la verificación',
  cancel: 'Cancelar',
  addTitle: '1. Agregue esta cuenta a su app de autenticación',
  qrCode: 'Código QR de su clave de configuración',
  scanHint: 'Escanéelo con la app de autenticación de su teléfono, o use una en este dispositivo.',
  openApp: 'Abrir la app de autenticación',
  noApp: 'No se abrió ninguna app de autenticación. Instale una o copie la clave en ella.',
  keyHint: 'O escriba esta clave de configuración en la app:',
  copyKey: 'Copiar la clave',
  copied: 'Se copió',
  copyFailed: 'No se pudo copiar. Seleccione el texto para copiarlo.',
  confirmTitle: '2. Escriba el código que aparece',
  code: 'Código de 6 dígitos',
  enableEffect: 'Al activarla, se cierra la sesión en sus otros dispositivos.',
  enable: 'Activar',
  saveCodesTitle: 'Guarde sus códigos de recuperación',
  saveCodes:
    'Si pierde su teléfono, cada código le permite iniciar sesión una vez. Guárdelos en un lugar seguro, fuera de su teléfono. No se volverán a mostrar.',
  copyCodes: 'Copiar los códigos',
  codesSaved: 'Ya los guardé',
  codesLeft_one: 'Le queda 1 código de recuperación.',
  codesLeft_other: 'Le quedan {{count}} códigos de recuperación.',
  newPhoneHint: '¿Teléfono nuevo? Desactívela y vuelva a configurarla.',
  replaceCodes: 'Obtener códigos nuevos',
  replaceCodesEffect: 'Sus códigos de recuperación anteriores dejarán de funcionar.',
  replaceCodesConfirm: 'Reemplazar mis códigos',
  disable: 'Desactivar la verificación',
  disableEffect:
    'Su contraseña bastará para abrir su cuenta. Se cerrará la sesión en sus otros dispositivos.',
  disableConfirm: 'Desactivar',
  signInTitle: 'Escriba su código',
  signInHint: 'Abra su app de autenticación y escriba el código de Patient Portal.',
  recoveryCode: 'Código de recuperación',
  recoveryHint:
    'Escriba uno de los códigos que guardó al activar la verificación en dos pasos. Si no tiene ninguno, llame a su consultorio y pida una nueva invitación.',
  useRecoveryCode: 'Usar un código de recuperación',
  useAuthenticator: 'Usar mi app de autenticación',
};
