import { CURSOR_PAGING, readResponse } from '@portal/api-client';
import {
  createPageSchema,
  PracticeKeySchema,
  PracticeSettingsSchema,
  StaffMemberSchema,
  StaffProviderSchema,
} from '@portal/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useStaff } from '../../session/staff-context';

export const SETTINGS_QUERY_KEY = ['practice'] as const;
export const PROVIDER_QUERY_KEY = ['provider'] as const;
export const MEMBER_QUERY_KEY = ['staff-member'] as const;
export const PRACTICE_KEY_QUERY_KEY = ['practice-key'] as const;

export function useSettings() {
  const { api } = useStaff();
  return useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: () => readResponse(PracticeSettingsSchema, api.GET('/staff/practice')),
    // The form copies its initial values once, so it must not start from a cached version.
    gcTime: 0,
  });
}

export function useAllProviders() {
  const { api } = useStaff();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...PROVIDER_QUERY_KEY, 'including-inactive'],
    queryFn: ({ pageParam: cursor }) =>
      readResponse(
        createPageSchema(StaffProviderSchema),
        api.GET('/staff/providers', { params: { query: { cursor, includeInactive: true } } }),
      ),
  });
}

export function useStaffMembers() {
  const { api } = useStaff();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: MEMBER_QUERY_KEY,
    queryFn: ({ pageParam: cursor }) =>
      readResponse(
        createPageSchema(StaffMemberSchema),
        api.GET('/staff/members', { params: { query: { cursor } } }),
      ),
  });
}

export function usePracticeKeys() {
  const { api } = useStaff();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: PRACTICE_KEY_QUERY_KEY,
    queryFn: ({ pageParam: cursor }) =>
      readResponse(
        createPageSchema(PracticeKeySchema),
        api.GET('/staff/keys', { params: { query: { cursor } } }),
      ),
  });
}
