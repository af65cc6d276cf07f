import type * as english from '../en/family';
import type { Translation } from '../translation';

export const family: Translation<typeof english.family> = {
  nameList: '{{leading}} y {{last}}',
  attention_one: '{{names}} tiene algo pendiente',
  attention_other: '{{names}} tienen algo pendiente',
  unread_one: '1 sin leer',
  unread_other: '{{count}} sin leer',
  nextVisit: 'Próxima: {{time}}',
  noVisit: 'No tiene citas próximas',
  prompts: { checkIn: 'Ya puede registrar su llegada', called: 'Le están llamando' },
  agenda: {
    title: 'Próximas citas de la familia',
    empty: 'Nadie tiene citas próximas. Elija un paciente para solicitar una.',
    limited: 'Las citas posteriores están en la sección Citas de cada paciente.',
    needsNetwork: 'Conéctese para ver las citas de la familia.',
  },
  checkIn: {
    title: '¿Llegaron juntos?',
    submit: 'Registrar la llegada de {{names}}',
    needsNetwork: 'Conéctese para registrar la llegada de {{names}}.',
    succeeded_one: 'Se registró la llegada de {{names}}',
    succeeded_other: 'Se registró la llegada de {{names}}',
    failed: 'No se registró la llegada de {{name}}',
    frontDesk: 'También pueden ayudarle en la recepción.',
  },
  details: {
    title: '¿Desea actualizar también a otros familiares?',
    address: 'Usar esta dirección para',
    insurance: 'Usar este seguro para',
    group: 'grupo {{groupNumber}}',
    holder: 'a nombre de {{policyHolder}}',
    none: { address: 'Sin dirección', insurance: 'Sin seguro' },
    onFile: 'Datos de {{name}} en {{practice}}: {{details}}',
    memberId: 'ID de miembro de {{name}}',
    submit: 'Actualizar los datos de {{names}}',
    needsNetwork: 'Conéctese para actualizar a otros familiares.',
    succeeded: 'Se actualizaron los datos de {{name}}',
    review: '{{practice}} revisará el cambio.',
    failed: 'No se actualizaron los datos de {{name}} en {{practice}}',
    outdated: 'Otra persona acaba de cambiarlos. Revise los datos y vuelva a intentarlo.',
    invalid:
      'Este consultorio no puede aceptar estos datos en la aplicación. Llame al consultorio.',
  },
  calendar: {
    add: 'Agregar al calendario',
    title: 'Cita de {{name}}, {{time}}',
    notes: 'Este evento no cambia si se mueve la cita. La aplicación tiene la hora más reciente.',
    failed:
      'No se abrió el calendario. Revise que el dispositivo tenga una aplicación de calendario.',
  },
  directions: {
    open: 'Cómo llegar',
    needsNetwork: 'Para ver cómo llegar necesita conexión o un mapa descargado.',
    failed: 'No se abrió el mapa. La dirección es {{address}}.',
  },
};
