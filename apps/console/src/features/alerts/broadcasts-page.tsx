import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { PagedContent } from '../../layout/paged-content';
import { Page } from '../../ui/page';
import { BroadcastForm } from './broadcast-form';
import { BroadcastTable } from './broadcast-table';
import { useBroadcasts } from './queries';

const EMPTY_STATE = {
  title: 'No broadcasts yet',
  hint: 'Write one to reach every patient who uses the app.',
};

export function BroadcastsPage() {
  const query = useBroadcasts();
  const [isFormOpen, { open: openForm, close: closeForm }] = useDisclosure();

  if (isFormOpen) {
    return (
      <Page title="New broadcast">
        <BroadcastForm onClose={closeForm} />
      </Page>
    );
  }
  return (
    <Page title="Broadcasts" actions={<Button onClick={openForm}>Write a broadcast</Button>}>
      <PagedContent query={query} empty={EMPTY_STATE}>
        {(broadcasts) => <BroadcastTable broadcasts={broadcasts} />}
      </PagedContent>
    </Page>
  );
}
