import { readResponse } from '@portal/api-client';
import { AccountProfileSchema, SignedInDeviceSchema } from '@portal/domain';
import { useQuery } from '@tanstack/react-query';
import { useStaff } from '../../session/staff-context';
import { usePagedQuery } from '../../session/use-paged-query';

export const ACCOUNT_QUERY_KEY = ['account'] as const;

export function useAccountProfile() {
  const { api } = useStaff();
  return useQuery({
    queryKey: [...ACCOUNT_QUERY_KEY, 'profile'],
    queryFn: () => readResponse(AccountProfileSchema, api.GET('/staff/account')),
  });
}

export function useSignedInDevices() {
  return usePagedQuery({
    queryKey: [...ACCOUNT_QUERY_KEY, 'devices'],
    itemSchema: SignedInDeviceSchema,
    requestPage: (api, cursor) =>
      api.GET('/staff/account/sessions', { params: { query: { cursor } } }),
  });
}
