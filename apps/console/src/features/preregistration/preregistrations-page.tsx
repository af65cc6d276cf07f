import { PagedContent } from '../../layout/paged-content';
import { Page } from '../../ui/page';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { PreregistrationCard } from './preregistration-card';
import { usePreregistrations } from './queries';

const EMPTY_STATE = {
  title: 'Nothing to review',
  hint: 'Details that patients confirm or correct in the app appear here.',
};

export function PreregistrationsPage() {
  const query = usePreregistrations();
  const formatter = useDateFormatter();
  return (
    <Page title="Preregistrations">
      <PagedContent query={query} empty={EMPTY_STATE}>
        {(preregistrations) =>
          preregistrations.map((preregistration) => (
            <PreregistrationCard
              key={preregistration.id}
              preregistration={preregistration}
              formatter={formatter}
            />
          ))
        }
      </PagedContent>
    </Page>
  );
}
