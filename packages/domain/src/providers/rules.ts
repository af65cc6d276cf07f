import { ALLOWED, type Verdict } from '../verdict';
import type { Provider } from './schemas';

/** Decides whether a patient linked to `practiceIds` may request a visit or send a message. */
export function evaluateProviderContact(
  provider: Pick<Provider, 'subscribed' | 'practiceId'>,
  practiceIds: readonly string[],
): Verdict<'not_subscribed' | 'practice_not_linked'> {
  if (!provider.subscribed) return { allowed: false, reason: 'not_subscribed' };
  if (!practiceIds.includes(provider.practiceId)) {
    return { allowed: false, reason: 'practice_not_linked' };
  }
  return ALLOWED;
}
