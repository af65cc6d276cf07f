import { isValidPlainDate } from '@portal/domain';
import { useSearchParams } from 'react-router';

/** The URL omits today's date, so that a page left open overnight moves to the new day. */
export function useDayFilter(today: string) {
  const [searchParams, setSearchParams] = useSearchParams();
  const dateParam = searchParams.get('date') ?? '';

  function setParam(name: string, value: string): void {
    const nextParams = new URLSearchParams(searchParams);
    if (value === '') nextParams.delete(name);
    else nextParams.set(name, value);
    setSearchParams(nextParams, { replace: true });
  }

  return {
    date: isValidPlainDate(dateParam) ? dateParam : today,
    providerId: searchParams.get('provider') ?? '',
    setDate: (date: string) => setParam('date', date === today ? '' : date),
    setProviderId: (providerId: string) => setParam('provider', providerId),
  };
}
