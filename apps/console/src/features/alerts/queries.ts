import { CURSOR_PAGING, readResponse } from '@portal/api-client';
import { createPageSchema, RecipientCountSchema, StaffBroadcastSchema } from '@portal/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useStaff } from '../../session/staff-context';

export const BROADCAST_QUERY_KEY = ['broadcast'] as const;
const BroadcastPageSchema = createPageSchema(StaffBroadcastSchema);

export function useBroadcasts() {
  const { api } = useStaff();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...BROADCAST_QUERY_KEY, 'list'],
    queryFn: ({ pageParam: cursor }) =>
      readResponse(
        BroadcastPageSchema,
        api.GET('/staff/broadcasts', { params: { query: { cursor } } }),
      ),
  });
}

export function useRecipientCount() {
  const { api } = useStaff();
  return useQuery({
    queryKey: [...BROADCAST_QUERY_KEY, 'recipient-count'],
    queryFn: () => readResponse(RecipientCountSchema, api.GET('/staff/broadcasts/recipient-count')),
  });
}
