import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PatientChip } from '../features/patients/patient-chip';
import { ContentVisibilityContext, useIsContentVisible } from '../ui/content-visibility';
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
  const isFocused = useIsFocused();
  // A screen under another stays mounted, but must not show its dialogs or make announcements.
  const isVisible = useIsContentVisible() && isFocused;
  const header = (
    <>
      <ScreenHeader title={title} trailing={<PatientChip />} />
      <OfflineBar />
      {toolbar}
    </>
  );
  return (
    <ContentVisibilityContext value={isVisible}>
      <Screen header={header} footer={footer}>
        {children}
      </Screen>
    </ContentVisibilityContext>
  );
}
