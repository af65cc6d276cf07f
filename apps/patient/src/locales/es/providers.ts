import type * as english from '../en/providers';
import type { Translation } from '../translation';

export const providers: Translation<typeof english.providers> = {
  title: 'Proveedores',
  detailTitle: 'Proveedor',
  search: 'Buscar proveedores',
  searchPlaceholder: 'Nombre, consultorio o ciudad',
  clearSearch: 'Borrar la búsqueda',
  subscribed: 'Usa la app',
  subscribedOnly: 'Solo con la app',
  specialty: 'Especialidad',
  specialtySpoken: 'Especialidad: {{specialty}}',
  chooseSpecialty: 'Elija una especialidad',
  searchSpecialties: 'Buscar especialidades',
  allSpecialties: 'Todas las especialidades',
  noSpecialtyTitle: 'Ninguna especialidad coincide',
  noSpecialty: 'Revise cómo lo escribió o escriba solo las primeras letras.',
  noMatchTitle: 'Ningún proveedor coincide',
  noMatch: 'Revise cómo lo escribió o use menos palabras y filtros.',
  clearFilters: 'Borrar búsqueda y filtros',
  noneTitle: 'Aún no hay proveedores en la lista',
  none: 'Mientras tanto, su consultorio puede ayudarle por teléfono.',
  address: '{{address}}, {{city}}',
  inviteCodeHint: 'Con un código para {{name}}, puede solicitar citas y enviar mensajes aquí.',
  enterInviteCode: 'Tengo un código de invitación',
  message: 'Enviar mensaje',
};
