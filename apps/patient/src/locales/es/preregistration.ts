import type * as english from '../en/preregistration';
import type { Translation } from '../translation';

export const preregistration: Translation<typeof english.preregistration> = {
  title: 'Prerregistro',
  intro:
    'Revise la dirección, los datos de contacto y el seguro que {{practice}} tiene registrados.',
  name: 'Nombre',
  dateOfBirth: 'Fecha de nacimiento',
  readOnlyHint: 'Solo el consultorio puede cambiar estos datos.',
  sections: { address: 'Dirección', contact: 'Contacto', insurance: 'Seguro' },
  fields: {
    line1: 'Calle y número',
    line2: 'Apartamento o unidad (opcional)',
    city: 'Ciudad',
    region: 'Estado o región',
    postalCode: 'Código postal',
    phone: 'Teléfono',
    email: 'Correo electrónico',
    insurer: 'Aseguradora',
    memberId: 'ID de miembro',
    groupNumber: 'Número de grupo',
    policyHolder: 'Titular de la póliza',
    holderRelationship: 'Parentesco',
  },
  insuranceHint: 'Copie estos datos de la tarjeta del seguro. ¿No tiene seguro? Déjelos en blanco.',
  relationshipHint:
    'Qué es el titular del paciente: por ejemplo, la misma persona, madre, padre o cónyuge',
  confirm: 'Todo está correcto',
  save: 'Guardar y enviar',
  needsNetwork: 'Conéctese para enviar. Sus cambios se guardan en este dispositivo.',
  outdated: 'Otra persona acaba de actualizar algunos datos. Revíselos de nuevo.',
  confirmation: {
    title: '{{name}} ya tiene su prerregistro',
    message: 'El consultorio ya tiene los datos.',
    notCheckedIn: 'Falta registrar la llegada',
    checkInOpen:
      'Registre su llegada cuando esté en el consultorio, para que sepan que ya está allí.',
    checkInOpensAt:
      'El registro de llegada abre {{day, spanishDay}} a {{time, spanishTime}}. Vuelva a la app cuando llegue.',
    phoneVisit: 'Esta consulta es por teléfono, así que no necesita registrar su llegada.',
    checkIn: 'Registrar llegada',
    done: 'Listo',
    review: 'Revisar los datos',
  },
  unavailable: {
    notOpenTitle: 'El prerregistro aún no está abierto',
    opensAt: 'Abre {{day, spanishDay}} a {{time, spanishTime}}, una semana antes de la cita.',
    awaitingOffice: 'Abre la semana antes de la cita, una vez que el consultorio la confirme.',
    closedTitle: 'El prerregistro está cerrado',
    closed: 'Si cambió algún dato de {{name}}, avise al consultorio.',
    checkedIn:
      'La llegada de {{name}} ya está registrada. Avise en la recepción si cambió algún dato.',
    viewAppointment: 'Ver la cita',
  },
};
