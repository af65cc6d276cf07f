import { PagedContent } from '../../layout/paged-content';
import { Page } from '../../ui/page';
import { BroadcastTable } from './broadcast-table';
import { useBroadcasts } from './queries';

export function BroadcastsPage() {
  const query = useBroadcasts();
  return (
    <Page title="Broadcasts">
      <PagedContent
        query={query}
        empty={{
          title: 'No broadcasts yet',
          hint: 'A broadcast reaches every patient who uses the app.',
        }}
      >
        {(broadcasts) => <BroadcastTable broadcasts={broadcasts} />}
      </PagedContent>
    </Page>
  );
}
