import { type ApiClient, readOptionalResponse } from '@portal/api-client';
import { DiscountCardSchema } from '@portal/domain';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../session/account-context';
import { useScreenRefresh } from '../../session/use-screen-refresh';

/** The data is null for a patient without a card, which also replaces a removed card's copy. */
export function createDiscountCardQuery(api: ApiClient, patientId: string) {
  return queryOptions({
    queryKey: ['discount-card', patientId],
    queryFn: () =>
      readOptionalResponse(
        DiscountCardSchema,
        api.GET('/discount-card/{patientId}', { params: { path: { patientId } } }),
      ),
  });
}

export function useDiscountCard(patientId: string) {
  const { api } = useAccount();
  return useQuery({ ...createDiscountCardQuery(api, patientId), ...useScreenRefresh() });
}
