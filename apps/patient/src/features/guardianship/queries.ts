import { assertSuccess, CURSOR_PAGING, readResponse } from '@portal/api-client';
import { createPageSchema, type RecordGrant, RecordGrantSchema } from '@portal/domain';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useAccount } from '../../session/account-context';
import { useScreenRefresh } from '../../session/use-screen-refresh';

const GRANTS_KEY = ['grants'];

export function useRecordGrants(patientId: string) {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: [...GRANTS_KEY, patientId],
    queryFn: ({ pageParam: cursor }) =>
      readResponse(
        createPageSchema(RecordGrantSchema),
        api.GET('/grants', { params: { query: { patientId, cursor } } }),
      ),
    ...CURSOR_PAGING,
    ...useScreenRefresh(),
  });
}

export function useRevokeGrant() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: ({ id }: RecordGrant) =>
      assertSuccess(api.DELETE('/grants/{id}', { params: { path: { id } } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: GRANTS_KEY }),
  });
}
