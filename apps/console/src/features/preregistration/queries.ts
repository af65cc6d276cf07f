import { CURSOR_PAGING, readResponse } from '@portal/api-client';
import {
  createPageSchema,
  PreregistrationSchema,
  PreregistrationSummarySchema,
} from '@portal/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useStaff } from '../../session/staff-context';

export const PREREGISTRATION_QUERY_KEY = ['preregistration'] as const;
const PreregistrationPageSchema = createPageSchema(PreregistrationSchema);

export function usePreregistrations() {
  const { api } = useStaff();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...PREREGISTRATION_QUERY_KEY, 'list'],
    queryFn: ({ pageParam: cursor }) =>
      readResponse(
        PreregistrationPageSchema,
        api.GET('/staff/preregistrations', { params: { query: { cursor } } }),
      ),
  });
}

export function useUnreviewedCount() {
  const { api } = useStaff();
  const { data: summary } = useQuery({
    queryKey: [...PREREGISTRATION_QUERY_KEY, 'summary'],
    queryFn: () =>
      readResponse(PreregistrationSummarySchema, api.GET('/staff/preregistrations/summary')),
  });
  return summary?.unreviewedCount;
}
