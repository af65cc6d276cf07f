import { ApiError } from '../http/api-error';

/** After a license lapses, history stays readable and nothing new can be sent. */
export function assertSubscribed(scope: { isSubscribed: boolean }): void {
  if (!scope.isSubscribed) {
    throw new ApiError('not_subscribed', 'The practice has no active license.');
  }
}
