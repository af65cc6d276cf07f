import { Button, Group } from '@mantine/core';
import { isCanceledWithDay } from '@portal/domain';
import { QueryContent } from '../../../layout/query-content';
import { EmptyState } from '../../../ui/content-states';
import { openDialog } from '../../../ui/dialogs';
import { Page } from '../../../ui/page';
import { useDateFormatter } from '../../../wording/use-date-formatter';
import { FreedSlotsAlert } from '../../earlier-times/freed-slots-alert';
import { ProviderSelect } from '../../providers/provider-select';
import { AnnounceDelayButton } from '../../queue/announce-delay-button';
import { DelayAlerts } from '../../queue/delay-alerts';
import { BookVisitButton } from '../book-visit-button';
import { DayStepper } from '../day-stepper';
import { useDayVisits } from '../queries';
import { CancelDayForm } from './cancel-day-form';
import { useDayFilter } from './use-day-filter';
import { VisitTable } from './visit-table';

export function TodayPage() {
  const { today, formatPlainDay } = useDateFormatter();
  const { date, providerId, setDate, setProviderId } = useDayFilter(today);
  const query = useDayVisits(date);
  const dayVisits = query.data ?? [];
  const visits = dayVisits.filter((visit) => providerId === '' || visit.providerId === providerId);

  const openCancelDayDialog = () =>
    openDialog(
      'Cancel a provider’s day',
      <CancelDayForm date={date} initialProviderId={providerId} initialVisits={dayVisits} />,
      560,
    );

  return (
    <Page
      title={formatPlainDay(date)}
      actions={<BookVisitButton date={date} providerId={providerId} />}
    >
      <Group gap="xs" align="flex-start">
        <DayStepper value={date} onChange={setDate} isLabelHidden />
        <Button variant="default" onClick={() => setDate(today)}>
          Today
        </Button>
        <ProviderSelect
          aria-label="Show visits of"
          emptyLabel="All providers"
          w={220}
          value={providerId}
          onChange={setProviderId}
        />
        {date === today && <AnnounceDelayButton providerId={providerId} />}
        {date >= today && visits.some(isCanceledWithDay) && (
          <Button variant="subtle" color="red" ml="auto" onClick={openCancelDayDialog}>
            Cancel a provider’s day
          </Button>
        )}
      </Group>
      {date === today && query.isSuccess && <DelayAlerts />}
      <FreedSlotsAlert />
      <QueryContent query={query}>
        {() =>
          visits.length > 0 ? (
            <VisitTable key={date} visits={visits} />
          ) : (
            <EmptyState
              title="No visits on this day"
              hint="Choose another day or provider, or book a visit."
            />
          )
        }
      </QueryContent>
    </Page>
  );
}
