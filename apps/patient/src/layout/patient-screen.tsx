import type { ReactNode } from 'react';
import { PatientChip } from '../features/patients/patient-chip';
import { Screen } from '../ui/screen';
import { OfflineBar } from './offline-bar';
import { ScreenHeader } from './screen-header';

interface PatientScreenProps {
  title: string;
  /** Stays under the header while the content scrolls, such as a search field. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen that is scoped to the selected patient. */
export function PatientScreen({ title, toolbar, footer, children }: PatientScreenProps) {
  const header = (
    <>
      <ScreenHeader title={title} trailing={<PatientChip />} />
      <OfflineBar />
      {toolbar}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}
