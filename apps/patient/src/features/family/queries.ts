import { type ApiClient, readResponse } from '@portal/api-client';
import { FamilySchema, type Patient } from '@portal/domain';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../session/account-context';
import { useScreenRefresh } from '../../session/use-screen-refresh';
import { createPatientsQuery } from '../patients/queries';

export const FAMILY_QUERY_KEY = ['family'];

function createFamilyQuery(api: ApiClient) {
  return queryOptions({
    queryKey: FAMILY_QUERY_KEY,
    queryFn: () => readResponse(FamilySchema, api.GET('/family')),
  });
}

/** Reads the list that SelectedPatientProvider keeps current, without another request. */
export function useLinkedPatients(): Patient[] {
  return useQuery({ ...createPatientsQuery(useAccount().api), enabled: false }).data ?? [];
}

export function useFamily(options: { enabled?: boolean; staleTime?: number } = {}) {
  return useQuery({ ...createFamilyQuery(useAccount().api), ...useScreenRefresh(), ...options });
}
