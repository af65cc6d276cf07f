import type * as english from '../en/discount-card';
import type { Translation } from '../translation';

export const discountCard: Translation<typeof english.discountCard> = {
  title: 'Tarjeta de descuento',
  // The pharmacist reads these labels, so they keep the English terms.
  fields: { bin: 'BIN', pcn: 'PCN', group: 'Grupo (Group)', memberId: 'ID de miembro (Member ID)' },
  fieldSpoken: '{{label}}: {{value}}',
  noValue: 'Ninguno',
  howToUse: 'Cómo usarla',
  instructions:
    'Muestre esta pantalla en una farmacia participante. Funciona sin conexión. Esta tarjeta no es un seguro.',
  issuedBy: 'Emitida por {{practice}}',
  emptyTitle: 'Aún no se ha emitido una tarjeta',
  empty: 'Pregunte en el consultorio por una tarjeta de descuento en medicamentos para {{name}}.',
};
