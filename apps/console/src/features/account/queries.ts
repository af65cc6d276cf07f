import { CURSOR_PAGING, readResponse } from '@portal/api-client';
import { AccountProfileSchema, createPageSchema, SignedInDeviceSchema } from '@portal/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useStaff } from '../../session/staff-context';

export const ACCOUNT_QUERY_KEY = ['account'] as const;

export function useAccountProfile() {
  const { api } = useStaff();
  return useQuery({
    queryKey: [...ACCOUNT_QUERY_KEY, 'profile'],
    queryFn: () => readResponse(AccountProfileSchema, api.GET('/staff/account')),
  });
}

export function useSignedInDevices() {
  const { api } = useStaff();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...ACCOUNT_QUERY_KEY, 'devices'],
    queryFn: ({ pageParam: cursor }) =>
      readResponse(
        createPageSchema(SignedInDeviceSchema),
        api.GET('/staff/account/sessions', { params: { query: { cursor } } }),
      ),
  });
}
