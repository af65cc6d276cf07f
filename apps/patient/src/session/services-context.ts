import { createContext, use } from 'react';
import type { AppServices } from '../ports/app-services';
import type { SessionManager } from './session-manager';

export const ServicesContext = createContext<
  (AppServices & { sessionManager: SessionManager }) | undefined
>(undefined);

export function useServices() {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
