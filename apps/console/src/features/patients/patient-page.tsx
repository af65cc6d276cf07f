import { Button, Grid, Stack, Text } from '@mantine/core';
import { type ChartDetails, getFullName } from '@portal/domain';
import { Link, useParams } from 'react-router';
import { QueryContent } from '../../layout/query-content';
import { openDialog } from '../../ui/dialogs';
import { Page } from '../../ui/page';
import { BookVisitButton } from '../appointments/book-visit-button';
import { VisitsSection } from '../appointments/visits-section';
import { DiscountCardSection } from '../discount-card/discount-card-section';
import { DocumentsSection } from '../documents/documents-section';
import { UnreachableAlert } from '../notifications/reachability';
import { DemographicsSection } from '../preregistration/demographics-section';
import { CorrectChartForm } from './correct-chart-form';
import { GrantsSection } from './grants-section';
import { useChart } from './queries';
import { useDescribeChart } from './use-describe-chart';

function ChartOverview({ chart }: { chart: ChartDetails }) {
  const describeChart = useDescribeChart();
  const openIdentityDialog = () =>
    openDialog('Correct this patient', <CorrectChartForm chart={chart} />);
  const actions = (
    <>
      <Button variant="subtle" onClick={openIdentityDialog}>
        Edit patient
      </Button>
      <Button variant="outline" component={Link} to={`/inbox/${chart.threadId}`}>
        Message
      </Button>
      <BookVisitButton patient={chart} />
    </>
  );
  return (
    <Page title={getFullName(chart)} actions={actions}>
      <Text c="dimmed" mt="-md">
        {describeChart(chart)}
      </Text>
      <UnreachableAlert reachability={chart.reachability} />
      <Grid gap="lg" columns={10}>
        <Grid.Col span={{ base: 10, lg: 7 }}>
          <Stack gap="lg">
            <VisitsSection chart={chart} />
            <GrantsSection chart={chart} />
            <DocumentsSection chart={chart} />
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 10, lg: 3 }}>
          <Stack gap="lg">
            <DemographicsSection chart={chart} />
            <DiscountCardSection chart={chart} />
          </Stack>
        </Grid.Col>
      </Grid>
    </Page>
  );
}

export function PatientPage() {
  const { id = '' } = useParams();
  const query = useChart(id);
  return (
    <QueryContent query={query}>
      {(chart) => <ChartOverview key={chart.id} chart={chart} />}
    </QueryContent>
  );
}
