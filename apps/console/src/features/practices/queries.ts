import { readResponse } from '@portal/api-client';
import { PracticeKeySchema, PracticeSettingsSchema, StaffMemberSchema } from '@portal/domain';
import { useQuery } from '@tanstack/react-query';
import { useStaff } from '../../session/staff-context';
import { usePagedQuery } from '../../session/use-paged-query';

export const SETTINGS_QUERY_KEY = ['practice'] as const;
export const STAFF_MEMBER_QUERY_KEY = ['staff-member'] as const;
export const PRACTICE_KEY_QUERY_KEY = ['practice-key'] as const;

export function usePracticeSettings() {
  const { api } = useStaff();
  return useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: () => readResponse(PracticeSettingsSchema, api.GET('/staff/practice')),
    // The form copies its initial values once, so it must not start from a cached version.
    gcTime: 0,
  });
}

export function useStaffMembers() {
  return usePagedQuery({
    queryKey: STAFF_MEMBER_QUERY_KEY,
    itemSchema: StaffMemberSchema,
    requestPage: (api, cursor) => api.GET('/staff/members', { params: { query: { cursor } } }),
  });
}

export function usePracticeKeys() {
  return usePagedQuery({
    queryKey: PRACTICE_KEY_QUERY_KEY,
    itemSchema: PracticeKeySchema,
    requestPage: (api, cursor) => api.GET('/staff/keys', { params: { query: { cursor } } }),
  });
}
