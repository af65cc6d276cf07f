import type { Role } from '@portal/domain';
import { Bell, type LucideIcon } from 'lucide-react';
import type { ComponentType } from 'react';

export interface ConsolePage {
  /** The page also receives every path below this one, for its own `<Routes>`. */
  path: string;
  label: string;
  icon: LucideIcon;
  loadComponent: () => Promise<ComponentType>;
  /** Returns the number of items that wait for staff, or text such as "100+". */
  useCount?: () => number | string | undefined;
  requiredRole?: Role;
}

/** In sidebar order. The console opens on the first. */
export const PAGES: ConsolePage[] = [
  {
    path: 'broadcasts',
    label: 'Broadcasts',
    icon: Bell,
    loadComponent: async () => (await import('../features/alerts/broadcasts-page')).BroadcastsPage,
  },
];

export function listPages(role: Role): ConsolePage[] {
  return PAGES.filter(({ requiredRole }) => requiredRole === undefined || requiredRole === role);
}
