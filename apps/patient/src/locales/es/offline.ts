import type * as english from '../en/offline';
import type { Translation } from '../translation';

export const offline: Translation<typeof english.offline> = {
  accessEndedTitle: 'Su acceso cambió',
  accessEnded:
    'Ya no tiene acceso al expediente de un paciente en un consultorio. Ese expediente, y los mensajes sin enviar a ese consultorio sobre ese paciente, se borraron de este dispositivo. Llame al consultorio si tiene preguntas.',
  dismiss: 'Entendido',
};
