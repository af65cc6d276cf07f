import { readOptionalResponse } from '@portal/api-client';
import { DiscountCardSchema } from '@portal/domain';
import { useQuery } from '@tanstack/react-query';
import { useStaff } from '../../session/staff-context';

export const DISCOUNT_CARD_QUERY_KEY = ['discount-card'] as const;

/** Its data is null for a patient without a card. */
export function useDiscountCard(id: string) {
  const { api } = useStaff();
  return useQuery({
    queryKey: [...DISCOUNT_CARD_QUERY_KEY, id],
    queryFn: () =>
      readOptionalResponse(
        DiscountCardSchema,
        api.GET('/staff/patients/{id}/discount-card', { params: { path: { id } } }),
      ),
  });
}
