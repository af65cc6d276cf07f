import { Button } from '@mantine/core';
import { PagedContent } from '../../layout/paged-content';
import { Page } from '../../ui/page';
import { EMPTY_DRAFT, useBroadcastDraft } from './broadcast-draft';
import { BroadcastForm } from './broadcast-form';
import { BroadcastTable } from './broadcast-table';
import { useBroadcasts } from './queries';

const EMPTY_STATE = {
  title: 'No broadcasts yet',
  hint: 'Write one to reach every patient who uses the app.',
};

export function BroadcastsPage() {
  const query = useBroadcasts();
  const [draft, setDraft, discardDraft] = useBroadcastDraft();
  const openForm = () => setDraft(EMPTY_DRAFT);

  if (draft) {
    return (
      <Page title="New broadcast">
        <BroadcastForm draft={draft} onChange={setDraft} onClose={discardDraft} />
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
