import { PagedContent } from '../../../layout/paged-content';
import { Page } from '../../../ui/page';
import { FreedSlotsSection } from '../../earlier-times/freed-slots-section';
import { LikelyMovesSection } from '../../imports/likely-moves-section';
import { BookVisitButton } from '../book-visit-button';
import { useOpenRequests } from '../queries';
import { RequestTable } from './request-table';

const EMPTY_STATE = {
  title: 'Every request is answered',
  hint: 'Requests to book, move or cancel a visit appear here as patients send them.',
};

export function RequestsPage() {
  const query = useOpenRequests();
  return (
    <Page title="Requests" actions={<BookVisitButton />}>
      <LikelyMovesSection />
      <FreedSlotsSection />
      <PagedContent query={query} empty={EMPTY_STATE}>
        {(requests) => <RequestTable requests={requests} />}
      </PagedContent>
    </Page>
  );
}
