import type * as english from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof english.auth> = {
  welcome: 'Le damos la bienvenida',
  tagline: 'Pida citas, registre su llegada y escriba a su clínica, sin tener que llamar.',
  emergencyTitle: 'Esta app no es para emergencias',
  emergencyMessage: 'En una emergencia, llame a los servicios de emergencia locales.',
  signIn: 'Iniciar sesión',
  createAccount: 'Crear cuenta',
  newHere: '¿Es su primera vez? Necesita un código de invitación de su consultorio.',
  haveAccount: 'Ya tengo una cuenta',
  email: 'Correo electrónico',
  password: 'Contraseña',
  passwordHint: 'Al menos {{limit}} caracteres. Una frase corta funciona bien.',
  showPassword: 'Mostrar la contraseña',
  hidePassword: 'Ocultar la contraseña',
  unreachable: 'No hay conexión para iniciar sesión. Intente de nuevo',
  inactivityTitle: '¿Sigue ahí?',
  inactivityWarning: 'Para proteger su privacidad, su sesión se cerrará en menos de 2 minutos.',
  sessionTimedOut:
    'Su sesión se cerró después de {{minutes}} minutos sin actividad. Lo que estaba escribiendo se guardó.',
  sessionExpired: 'Vuelva a iniciar sesión. Lo que estaba escribiendo se guardó.',
};
