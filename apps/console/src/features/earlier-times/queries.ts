import { FreedSlotSchema, MINUTE_MS } from '@portal/domain';
import { usePagedQuery } from '../../session/use-paged-query';
import { APPOINTMENT_QUERY_KEY } from '../appointments/queries';

export function useFreedSlots() {
  return usePagedQuery({
    queryKey: [...APPOINTMENT_QUERY_KEY, 'freedSlots'],
    itemSchema: FreedSlotSchema,
    requestPage: (api, cursor) => api.GET('/staff/freed-slots', { params: { query: { cursor } } }),
    // An offer expires without a live hint.
    refetchInterval: MINUTE_MS,
  });
}
