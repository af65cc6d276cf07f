import type { Patient } from '@portal/domain';
import type { TFunction } from 'i18next';

/** "Maya, Leo and Rosa". Hermes has no Intl.ListFormat. */
export function joinFirstNames(t: TFunction, patients: Patient[]): string {
  const names = patients.map(({ firstName }) => firstName);
  const last = names.pop() ?? '';
  return names.length === 0 ? last : t('family.nameList', { leading: names.join(', '), last });
}
