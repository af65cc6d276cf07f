import { MINUTE_MS, type Patient } from '@portal/domain';
import { POLL_INTERVAL_MS } from '../../session/query-client';
import { useNow } from '../../session/use-now';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { findMemberSummary } from './member-summary';
import { useFamily, useLinkedPatients } from './queries';

/** The unselected patients who have unread items, can check in or are being called in. */
export function usePatientsNeedingAttention(): Patient[] {
  const selectedId = useSelectedPatient().id;
  const otherPatients = useLinkedPatients().filter(({ id }) => id !== selectedId);
  // The chip is on every screen. Without `staleTime`, each navigation would send a request.
  const { data } = useFamily({ enabled: otherPatients.length > 0, staleTime: POLL_INTERVAL_MS });
  const now = useNow(MINUTE_MS);
  return otherPatients.filter(({ id }) => {
    const summary = findMemberSummary(data, id, now);
    return summary !== undefined && (summary.unreadCount > 0 || summary.prompt !== undefined);
  });
}
