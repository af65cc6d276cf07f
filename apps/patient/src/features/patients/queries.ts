import { type ApiClient, readAllPages, readResponse } from '@portal/api-client';
import { createPageSchema, MAX_PAGE_SIZE, PatientSchema } from '@portal/domain';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../session/account-context';
import { PATIENTS_QUERY_KEY } from '../../session/query-client';
import { useScreenRefresh } from '../../session/use-screen-refresh';

export function createPatientsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: PATIENTS_QUERY_KEY,
    queryFn: () =>
      readAllPages((cursor) =>
        readResponse(
          createPageSchema(PatientSchema),
          api.GET('/patients', { params: { query: { cursor, limit: MAX_PAGE_SIZE } } }),
        ),
      ),
  });
}

export function usePatients() {
  return useQuery({ ...createPatientsQuery(useAccount().api), ...useScreenRefresh() });
}

export function useAddPatient() {
  const { api, queryClient } = useAccount();
  const { queryKey } = createPatientsQuery(api);
  return useMutation({
    mutationFn: (body: { inviteCode: string }) =>
      readResponse(PatientSchema, api.POST('/patients', { body })),
    async onSuccess(added) {
      // A refetch that began earlier would overwrite the list without the new patient.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (patients = []) => [
        ...patients.filter((patient) => patient.id !== added.id),
        added,
      ]);
      // The new chart outdates the other queries, and the queue does not poll while it is live.
      void queryClient.invalidateQueries({
        predicate: (query) => query.queryKey[0] !== queryKey[0],
      });
    },
  });
}
