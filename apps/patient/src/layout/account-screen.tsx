import type { ReactNode } from 'react';
import { Screen } from '../ui/screen';
import { OfflineBar } from './offline-bar';
import { ScreenHeader } from './screen-header';

/** The frame of a screen about the account, which is not scoped to a patient. */
export function AccountScreen({ title, children }: { title: string; children: ReactNode }) {
  const header = (
    <>
      <ScreenHeader title={title} />
      <OfflineBar />
    </>
  );
  return <Screen header={header}>{children}</Screen>;
}
