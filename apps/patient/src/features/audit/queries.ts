import { CURSOR_PAGING, readResponse } from '@portal/api-client';
import { createPageSchema, RecordViewSchema } from '@portal/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useAccount } from '../../session/account-context';
import { useScreenRefresh } from '../../session/use-screen-refresh';

export function useRecordViews(patientId: string) {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: ['record-views', patientId],
    queryFn: ({ pageParam: cursor }) =>
      readResponse(
        createPageSchema(RecordViewSchema),
        api.GET('/record-views', { params: { query: { patientId, cursor } } }),
      ),
    ...CURSOR_PAGING,
    ...useScreenRefresh(),
  });
}
