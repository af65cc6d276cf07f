import { CURSOR_PAGING, readResponse } from '@portal/api-client';
import { AccountProfileSchema, createPageSchema, SignedInDeviceSchema } from '@portal/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../session/account-context';

export const PROFILE_QUERY_KEY = ['account-profile'] as const;
export const DEVICES_QUERY_KEY = ['signed-in-devices'] as const;

export function useAccountProfile() {
  const { api } = useAccount();
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: () => readResponse(AccountProfileSchema, api.GET('/account')),
  });
}

export function useSignedInDevices() {
  const { api } = useAccount();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: DEVICES_QUERY_KEY,
    queryFn: ({ pageParam: cursor }) =>
      readResponse(
        createPageSchema(SignedInDeviceSchema),
        api.GET('/account/sessions', { params: { query: { cursor } } }),
      ),
  });
}
