import type { Patient } from '@portal/domain';
import { createContext, use } from 'react';

export const SelectedPatientContext = createContext<Patient | undefined>(undefined);

export function useSelectedPatient(): Patient {
  const patient = use(SelectedPatientContext);
  if (!patient) throw new Error('useSelectedPatient was called outside SelectedPatientProvider');
  return patient;
}
