import type { StaffProfile } from '@portal/domain';
import { createContext, use } from 'react';
import type { StaffSession } from './session-manager';

export interface Staff extends StaffSession {
  profile: StaffProfile;
}

export const StaffContext = createContext<Staff | null>(null);

export function useStaff(): Staff {
  const staff = use(StaffContext);
  if (!staff) throw new Error('useStaff was called outside StaffProvider');
  return staff;
}
