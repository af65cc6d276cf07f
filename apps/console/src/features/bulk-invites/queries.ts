import { readResponse } from '@portal/api-client';
import { type BulkInviteFilter, BulkInviteSummarySchema } from '@portal/domain';
import { useQuery } from '@tanstack/react-query';
import { useStaff } from '../../session/staff-context';

export const BULK_INVITE_QUERY_KEY = ['bulkInvite'] as const;

export function useBulkInviteSummary(query: BulkInviteFilter) {
  const { api } = useStaff();
  return useQuery({
    queryKey: [...BULK_INVITE_QUERY_KEY, query],
    queryFn: () =>
      readResponse(BulkInviteSummarySchema, api.GET('/staff/bulk-invites', { params: { query } })),
  });
}
