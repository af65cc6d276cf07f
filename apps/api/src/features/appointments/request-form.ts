import {
  evaluateProviderContact,
  listPastWindowErrors,
  type PreferredWindow,
  type Provider,
} from '@portal/domain';
import type { Database } from '../../db/database';
import { ApiError, InvalidInputError } from '../../http/api-error';
import { getProvider } from '../providers/queries';

// The checks of the request form that need the clock or the database.

export function assertWindowsNotPast(windows: PreferredWindow[], now: Date): void {
  const errors = listPastWindowErrors(windows, now);
  if (errors.length > 0) throw new InvalidInputError(errors);
}

const REFUSAL_DETAILS = {
  not_subscribed: 'providerId names a provider who does not subscribe.',
  practice_not_linked: 'providerId names a provider of another practice.',
};

export async function getRequestableProvider(
  db: Database,
  providerId: string,
  practiceIds: string[],
): Promise<Provider> {
  const provider = await getProvider(db, providerId);
  const verdict = evaluateProviderContact(provider, practiceIds);
  if (!verdict.allowed) throw new ApiError(verdict.reason, REFUSAL_DETAILS[verdict.reason]);
  return provider;
}
