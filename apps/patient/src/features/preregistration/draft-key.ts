import type { Appointment } from '@portal/domain';
import type { DraftKey } from '../../storage/draft-store';

export function getDraftKey({ id, patientId, practiceId }: Appointment): DraftKey {
  return { name: `preregistration:${id}`, patientId, practiceId };
}
