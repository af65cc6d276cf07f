import type { ReactNode } from 'react';
import { OfflineBar } from '../../layout/offline-bar';
import { ScreenHeader } from '../../layout/screen-header';
import { Screen } from '../../ui/screen';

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
