import { assertSuccess, readAllPages, readResponse } from '@portal/api-client';
import {
  AuditEventSchema,
  type AuditFilter,
  createPageSchema,
  MAX_PAGE_SIZE,
  PracticeKeySchema,
  StaffMemberSchema,
} from '@portal/domain';
import { useQuery } from '@tanstack/react-query';
import { createFileClient, saveFile } from '../../session/files';
import type { StaffSession } from '../../session/session-manager';
import { useStaff } from '../../session/staff-context';
import { usePagedQuery } from '../../session/use-paged-query';

export function useAuditEvents(filter: AuditFilter) {
  return usePagedQuery({
    queryKey: ['audit-event', filter],
    itemSchema: AuditEventSchema,
    requestPage: (api, cursor) =>
      api.GET('/staff/audit-events', { params: { query: { ...filter, cursor } } }),
    // Each request adds a row to the trail.
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
}

/** Every staff member and every key that is not revoked. */
export function useActorOptions() {
  const { api } = useStaff();
  const getPageOptions = (cursor?: string) => ({
    params: { query: { cursor, limit: MAX_PAGE_SIZE } },
  });
  return useQuery({
    queryKey: ['audit-actor'],
    async queryFn() {
      const members = await readAllPages((cursor) =>
        readResponse(
          createPageSchema(StaffMemberSchema),
          api.GET('/staff/members', getPageOptions(cursor)),
        ),
      );
      const keys = await readAllPages((cursor) =>
        readResponse(
          createPageSchema(PracticeKeySchema),
          api.GET('/staff/keys', getPageOptions(cursor)),
        ),
      );
      return [
        ...members.map(({ id, name }) => ({ value: id, label: name })),
        ...keys.map(({ id, name }) => ({ value: id, label: `${name} (key)` })),
      ];
    },
  });
}

export async function downloadAuditEvents(
  session: StaffSession,
  filter: AuditFilter,
): Promise<void> {
  const file = await assertSuccess(
    createFileClient(session).GET('/staff/audit-events/export', {
      params: { query: filter },
      parseAs: 'blob',
    }),
  );
  if (file) saveFile(file, 'audit-trail.csv');
}
