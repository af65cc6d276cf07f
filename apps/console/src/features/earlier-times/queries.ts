import { CURSOR_PAGING, readResponse } from '@portal/api-client';
import { createPageSchema, FreedSlotSchema, MINUTE_MS } from '@portal/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useStaff } from '../../session/staff-context';
import { APPOINTMENT_QUERY_KEY } from '../appointments/queries';

export function useFreedSlots() {
  const { api } = useStaff();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...APPOINTMENT_QUERY_KEY, 'freedSlots'],
    queryFn: ({ pageParam: cursor }) =>
      readResponse(
        createPageSchema(FreedSlotSchema),
        api.GET('/staff/freed-slots', { params: { query: { cursor } } }),
      ),
    // An offer expires without a live hint.
    refetchInterval: MINUTE_MS,
  });
}
