import { hasProblemCode } from '@portal/api-client';
import type { Patient } from '@portal/domain';
import { hashKey, type QueryClient } from '@tanstack/react-query';
import { PATIENTS_QUERY_KEY } from '../../session/query-client';
import { findKeyPatientId, listPatientRecords, type PatientRecord } from './ownership';
import { type AccountData, purgeRevokedData } from './purge-revoked-data';

const PATIENTS_QUERY = { queryKey: PATIENTS_QUERY_KEY };

function findRecordPatientId(records: PatientRecord[]): string | undefined {
  return records.find((record) => 'patientId' in record)?.patientId;
}

/** The patient whom the query's key names, directly or through the id of a cached item. */
function findQueryPatientId(queryClient: QueryClient, queryHash: string): string | undefined {
  const queryCache = queryClient.getQueryCache();
  const queryKey = queryCache.get(queryHash)?.queryKey ?? [];
  const itemRecords = queryCache
    .getAll()
    .flatMap(({ state }) => listPatientRecords(state.data))
    .filter(({ id }) => id !== undefined && id === queryKey[1]);
  return findKeyPatientId(queryKey) ?? findRecordPatientId(itemRecords);
}

/**
 * Purges revoked data after each sync of the patient list and after the API's own 403. A saved
 * patient list never causes a purge, because it can be older than the drafts and the outbox.
 */
export function watchAccess(account: AccountData, cacheRestoration: Promise<void>): () => void {
  const { queryClient } = account;

  async function handlePatientSync(): Promise<void> {
    await cacheRestoration;
    const patients = queryClient.getQueryData<Patient[]>(PATIENTS_QUERY_KEY);
    if (!patients) return;
    purgeRevokedData(account, (patientId, practiceId) =>
      patients.some(
        ({ id, practiceIds }) =>
          id === patientId && (!practiceId || practiceIds.includes(practiceId)),
      ),
    );
  }

  async function handleAccessDenied(deniedId: string | undefined): Promise<void> {
    if (deniedId === undefined) return queryClient.invalidateQueries(PATIENTS_QUERY);
    // A sync that began before the revocation would add the patient again.
    await Promise.all([cacheRestoration, queryClient.cancelQueries(PATIENTS_QUERY)]);
    purgeRevokedData(account, (patientId) => patientId !== deniedId);
    queryClient.setQueryData<Patient[]>(PATIENTS_QUERY_KEY, (patients) =>
      patients?.filter(({ id }) => id !== deniedId),
    );
  }

  const unsubscribeFromQueries = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { action, query } = event;
    const isFetchResult = action.type === 'success' && !action.manual;
    if (isFetchResult && query.queryHash === hashKey(PATIENTS_QUERY_KEY)) void handlePatientSync();
    if (action.type === 'error' && hasProblemCode(action.error, 'patient_access_denied')) {
      void handleAccessDenied(findQueryPatientId(queryClient, query.queryHash));
    }
  });

  const unsubscribeFromMutations = queryClient.getMutationCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'error') return;
    if (!hasProblemCode(event.action.error, 'patient_access_denied')) return;
    const records = listPatientRecords(event.mutation.state.variables);
    void handleAccessDenied(findRecordPatientId(records));
  });

  return () => {
    unsubscribeFromQueries();
    unsubscribeFromMutations();
  };
}
