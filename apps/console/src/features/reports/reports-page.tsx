import { Group, SegmentedControl, SimpleGrid, Text } from '@mantine/core';
import { addDays, getIntervalStart, MAX_REPORT_DAYS, type ReportQuery } from '@portal/domain';
import { useState } from 'react';
import { DownloadButton } from '../../layout/download-button';
import { QueryContent } from '../../layout/query-content';
import { Page } from '../../ui/page';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { MetricCard, type ReportView } from './metric-card';
import { METRICS } from './metrics';
import { downloadReport, useReport } from './queries';
import { ReportFilters } from './report-filters';

const DEFAULT_PAST_DAYS = 12 * 7;
const VIEW_OPTIONS: { value: ReportView; label: string }[] = [
  { value: 'charts', label: 'Charts' },
  { value: 'tables', label: 'Tables' },
];

export function ReportsPage() {
  const { today } = useDateFormatter();
  const [view, setView] = useState<ReportView>('charts');
  const [query, setQuery] = useState<ReportQuery>({
    from: getIntervalStart(addDays(today, -DEFAULT_PAST_DAYS), 'week'),
    to: today,
    interval: 'week',
  });
  const result = useReport(query);

  const downloadButton = (
    <DownloadButton label="Export CSV" downloadFile={(session) => downloadReport(session, query)} />
  );
  return (
    <Page title="Reports" actions={downloadButton}>
      <Group justify="space-between" align="end">
        <ReportFilters query={query} onChange={setQuery} />
        <SegmentedControl
          aria-label="Show as"
          data={VIEW_OPTIONS}
          value={view}
          onChange={setView}
        />
      </Group>
      <QueryContent query={result}>
        {(report) => (
          <SimpleGrid cols={{ base: 1, lg: view === 'charts' ? 2 : 1 }}>
            {METRICS.map((metric) => (
              <MetricCard key={metric.title} metric={metric} report={report} view={view} />
            ))}
          </SimpleGrid>
        )}
      </QueryContent>
      <Text size="xs" c="dimmed">
        A report covers up to {MAX_REPORT_DAYS} days in the practice’s time zone, and weeks start on
        Sunday. A visit counts on the day it starts, unless it was imported after that time. A
        request or message counts on the day it was sent. Half of the answers took the median or
        less, and nine in ten the 90th percentile or less.
      </Text>
    </Page>
  );
}
