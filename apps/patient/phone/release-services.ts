import { parseHttpsUrl } from '@portal/domain';
import type { AppServices } from '../src/ports/app-services';
import { createPhoneNotifier } from './notifier';
import { createPhoneServices } from './phone-services';

export function createReleaseServices(): AppServices {
  const services = createPhoneServices();
  if (!parseHttpsUrl(services.apiUrl)) {
    throw new Error('EXPO_PUBLIC_API_URL must be an https:// address in a release bundle');
  }
  return { ...services, notifier: createPhoneNotifier() };
}
