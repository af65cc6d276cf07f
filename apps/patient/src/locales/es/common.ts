import type * as english from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english.common> = {
  appName: 'Portal del Paciente',
  back: 'Atrás',
  close: 'Cerrar',
  loading: 'Cargando',
  tryAgain: 'Intentar de nuevo',
  offline: 'Sin conexión: se muestran datos guardados',
  callOffice: 'Llamar al consultorio {{number}}',
  callNumber: 'Llamar al {{number}}',
  callOfficeSpoken: 'Llamar al consultorio, {{practice}}, {{digits}}',
  notForEmergencies: 'No es para emergencias.',
  callEmergencyServices: 'Llame a los servicios de emergencia locales.',
  characterCount: '{{used}} de {{limit}} caracteres',
};

export const dates: Translation<typeof english.dates> = {
  today: 'Hoy',
  tomorrow: 'Mañana',
  yesterday: 'Ayer',
  dayAndTime: '{{day}}, {{time}}',
  plainDate: '{{day}} {{month}} {{year}}',
};

export const validation: Translation<typeof english.validation> = {
  required: 'El campo {{label}} es obligatorio',
  too_short: '{{label}} debe tener al menos {{limit}} caracteres',
  too_long: '{{label}} puede tener hasta {{limit}} caracteres',
  too_many: 'Elija {{limit}} como máximo',
  too_small: '{{label}} debe ser al menos {{limit}}',
  too_large: '{{label}} puede ser {{limit}} como máximo',
  invalid_value: 'Revise este dato e intente de nuevo',
  invalid_characters: '{{label}} tiene un carácter que no podemos guardar',
  common_password:
    'Esta contraseña es muy fácil de adivinar. Pruebe con varias palabras sin relación.',
  invalid_email: 'Escriba un correo como nombre@example.com',
  invalid_phone: 'Escriba un teléfono válido, con el código de área',
  invalid_postal_code: 'Escriba un código postal válido',
  invalid_date: 'Escriba una fecha válida',
  invalid_instant: 'Escriba una fecha y una hora válidas',
  invalid_time_zone: 'Elija una zona horaria de la lista',
  invalid_country: 'Elija un país de la lista',
  invalid_bin: 'Escriba los 6 u 8 dígitos, con los ceros del principio',
  expected_string: '{{label}} debe ser texto',
  invalid_url: 'Escriba una dirección web que empiece con https://',
  invalid_pdf: 'Elija un archivo PDF',
  empty_file: 'Este archivo está vacío',
  future_date: '{{label}} no puede estar en el futuro',
  past_instant: '{{label}} debe estar en el futuro',
  reversed_window: 'Un horario debe terminar después de su inicio',
  past_window: 'Uno de estos horarios ya pasó. Quítelo o elija otro.',
};

export const errors: Translation<typeof english.errors> = {
  loadFailedTitle: 'No pudimos cargar esto',
  loadFailed: 'Intente de nuevo. Si sigue pasando, el consultorio puede ayudarle por teléfono.',
  offlineTitle: 'No tiene conexión',
  offline: 'Esto aún no está guardado en su dispositivo. Se cargará cuando vuelva la conexión.',
  notFoundTitle: 'Esto no está disponible',
  notFound: 'Puede que se haya eliminado o que pertenezca a otra cuenta.',
  goHome: 'Ir a Inicio',
  unreachable:
    'No pudimos conectar con el sistema del consultorio. Revise su conexión e intente de nuevo.',
  unexpected: 'Algo falló. Intente de nuevo o llame al consultorio.',
  problems: {
    cancel_too_late: 'Por favor, llame al consultorio',
    email_taken: 'Ya existe una cuenta con este correo. Inicie sesión.',
    invalid_credentials: 'El correo o la contraseña son incorrectos',
    invalid_email_code: 'Este código es incorrecto o ya venció',
    invalid_invite_code: 'Pida un código nuevo a su consultorio',
    invalid_two_step_code: 'Ese código es incorrecto o ya se usó. Pruebe con el siguiente.',
    not_subscribed: 'No está disponible en la app. Comuníquese directamente con el consultorio',
    password_unchanged: 'Elija una contraseña distinta de la actual',
    patient_access_denied: 'Ya no tiene acceso a este paciente.',
    patient_already_linked: 'Este paciente ya está en su cuenta',
    practice_not_linked: 'Pida un código de invitación a este consultorio',
    rate_limited: 'Demasiados intentos. Espere unos minutos e intente de nuevo.',
    too_early: 'Todavía es muy pronto. Intente de nuevo cuando falte menos para la cita.',
    too_late: 'Ya es tarde para hacer esto en la app. Por favor, llame al consultorio.',
    wrong_password: 'La contraseña es incorrecta',
    two_step_already_enabled: 'La verificación en dos pasos ya está activada.',
    two_step_not_enabled: 'La verificación en dos pasos ya está desactivada.',
    two_step_setup_expired: 'Esta configuración venció. Elija Cancelar y empiece de nuevo.',
    wrong_setup_code:
      'Ese código no es correcto. Escriba el más reciente de su app de autenticación.',
    wrong_status: 'Esta cita acaba de cambiar. Revise sus detalles.',
  },
};
