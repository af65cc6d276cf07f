import type * as english from '../en/patients';
import type { Translation } from '../translation';

export const patients: Translation<typeof english.patients> = {
  title: 'Elija un paciente',
  switchSpoken: '{{name}}, cambiar de paciente',
  born: 'Nació el {{date}}',
  selected: 'Seleccionado',
  add: 'Agregar paciente',
  addIntro:
    'Escriba el código de invitación que el consultorio le dio para esta persona. Un código de otro consultorio agrega ese consultorio a alguien que ya está aquí.',
  noneTitle: 'No hay pacientes en su cuenta',
  none: 'Pida un código de invitación a su consultorio y agregue al paciente aquí.',
  inviteCode: 'Código de invitación',
  inviteCodeHint: 'Las 8 letras y números que le dio su consultorio',
};
