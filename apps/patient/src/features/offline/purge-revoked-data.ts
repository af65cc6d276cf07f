import type { Query, QueryClient } from '@tanstack/react-query';
import { atom, type createStore } from 'jotai';
import { selectedPatientIdAtom } from '../../session/selected-patient';
import type { DraftStore } from '../../storage/draft-store';
import type { Outbox } from '../messages/outbox/outbox';
import {
  type AccessCheck,
  findKeyPatientId,
  isRecordAccessible,
  listPatientRecords,
  type PatientRecord,
} from './ownership';

/** The ids of the patients and items of the latest purge, until the user dismisses its notice. */
export const revokedIdsAtom = atom<ReadonlySet<unknown> | null>(null);

export interface AccountData {
  queryClient: QueryClient;
  atomStore: ReturnType<typeof createStore>;
  drafts: DraftStore;
  outbox: Outbox;
}

function findRevokedQueries(queries: Query[], hasAccess: AccessCheck) {
  const revokedQueries = new Set<Query>();
  const revokedIds = new Set<unknown>();
  const accessibleIds = new Set<unknown>();

  for (const query of queries) {
    const patientId = findKeyPatientId(query.queryKey);
    if (patientId !== undefined && !hasAccess(patientId)) {
      revokedIds.add(patientId);
      if (query.state.data !== undefined) revokedQueries.add(query);
    }
    for (const record of listPatientRecords(query.state.data)) {
      const isAccessible = isRecordAccessible(record, hasAccess);
      if (!isAccessible) revokedQueries.add(query);
      if (record.id !== undefined) (isAccessible ? accessibleIds : revokedIds).add(record.id);
    }
  }
  return { revokedQueries, revokedIds, accessibleIds };
}

/** The persister mirrors each removal to storage. */
function purgeQueries(queryClient: QueryClient, hasAccess: AccessCheck) {
  const queries = queryClient.getQueryCache().getAll();
  const { revokedQueries, revokedIds, accessibleIds } = findRevokedQueries(queries, hasAccess);

  function isRevoked(query: Query): boolean {
    const [root, id] = query.queryKey;
    // Messages name no patient, so a history is kept only with an accessible thread.
    if (root === 'messages') return !accessibleIds.has(id);
    return revokedQueries.has(query) || revokedIds.has(id);
  }

  function isOfRemainingPatient({ queryKey }: Query): boolean {
    const patientId = findKeyPatientId(queryKey);
    return patientId !== undefined && hasAccess(patientId);
  }

  queryClient.removeQueries({
    predicate: (query) => isRevoked(query) && !isOfRemainingPatient(query),
  });
  const hasRemovedData = revokedQueries.size > 0;
  if (hasRemovedData) {
    // A reset reaches the screens that stay open. They and the prefetch then load what remains.
    void queryClient.resetQueries({
      predicate: (query) => isRevoked(query) || query.queryKey[0] === 'prefetch',
    });
  }
  return { revokedIds, hasRemovedData };
}

/** Removes from memory and storage whatever fails `hasAccess`. */
export function purgeRevokedData(account: AccountData, hasAccess: AccessCheck): void {
  const { queryClient, atomStore, drafts, outbox } = account;
  const isRevoked = (record: PatientRecord) => !isRecordAccessible(record, hasAccess);

  const { revokedIds, hasRemovedData } = purgeQueries(queryClient, hasAccess);
  drafts.discardMatching(isRevoked);
  const hasRevokedMessages = outbox.getEntries().some(isRevoked);
  // After a failed write, the next sync of the patient list removes the entries.
  if (hasRevokedMessages) outbox.removeEntries(isRevoked).catch(() => undefined);
  if (hasRemovedData || hasRevokedMessages) atomStore.set(revokedIdsAtom, revokedIds);

  const selectedId = atomStore.get(selectedPatientIdAtom);
  if (selectedId !== null && !hasAccess(selectedId)) atomStore.set(selectedPatientIdAtom, null);
}
