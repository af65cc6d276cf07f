import type { Role } from '@portal/domain';
import {
  Bell,
  Calendar,
  ChartLine,
  ClipboardCheck,
  Clock,
  FileUp,
  type LucideIcon,
  MessageCircle,
  ScrollText,
  Settings,
  UserRound,
  Users,
} from 'lucide-react';
import type { ComponentType } from 'react';
import { useOpenRequestCount, useWaitingPatientCount } from '../features/appointments/queries';
import { useOpenThreadCount } from '../features/messages/queries';
import { useUnreviewedCount } from '../features/preregistration/queries';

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
    path: 'today',
    label: 'Today',
    icon: Clock,
    loadComponent: async () =>
      (await import('../features/appointments/today/today-page')).TodayPage,
    useCount: useWaitingPatientCount,
  },
  {
    path: 'requests',
    label: 'Requests',
    icon: Calendar,
    loadComponent: async () =>
      (await import('../features/appointments/requests/requests-page')).RequestsPage,
    useCount: useOpenRequestCount,
  },
  {
    path: 'inbox',
    label: 'Inbox',
    icon: MessageCircle,
    loadComponent: async () => (await import('../features/messages/inbox-page')).InboxPage,
    useCount: useOpenThreadCount,
  },
  {
    path: 'preregistrations',
    label: 'Preregistrations',
    icon: ClipboardCheck,
    loadComponent: async () =>
      (await import('../features/preregistration/preregistrations-page')).PreregistrationsPage,
    useCount: useUnreviewedCount,
  },
  {
    path: 'patients',
    label: 'Patients',
    icon: Users,
    loadComponent: async () => (await import('../features/patients/patients-page')).PatientsPage,
  },
  {
    path: 'broadcasts',
    label: 'Broadcasts',
    icon: Bell,
    loadComponent: async () =>
      (await import('../features/broadcasts/broadcasts-page')).BroadcastsPage,
  },
  {
    path: 'reports',
    label: 'Reports',
    icon: ChartLine,
    loadComponent: async () => (await import('../features/reports/reports-page')).ReportsPage,
    requiredRole: 'manager',
  },
  {
    path: 'import',
    label: 'Import',
    icon: FileUp,
    loadComponent: async () => (await import('../features/imports/import-page')).ImportPage,
    requiredRole: 'manager',
  },
  {
    path: 'practice',
    label: 'Practice',
    icon: Settings,
    loadComponent: async () => (await import('../features/practices/practice-page')).PracticePage,
    requiredRole: 'manager',
  },
  {
    path: 'audit',
    label: 'Audit trail',
    icon: ScrollText,
    loadComponent: async () => (await import('../features/audit/audit-page')).AuditPage,
    requiredRole: 'manager',
  },
  {
    path: 'account',
    label: 'My account',
    icon: UserRound,
    loadComponent: async () => (await import('../features/account/account-page')).AccountPage,
  },
];

export function listPages(role: Role): ConsolePage[] {
  return PAGES.filter(({ requiredRole }) => requiredRole === undefined || requiredRole === role);
}
