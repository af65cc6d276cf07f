import { Badge, Card, Group, Stack, Text, Title } from '@mantine/core';
import type { PracticeReport } from '@portal/domain';
import { DataTable } from '../../ui/data-table';
import { MetricChart } from './metric-chart';
import type { Metric } from './metrics';
import { formatRange } from './wording';

export type ReportView = 'charts' | 'tables';

interface MetricCardProps {
  metric: Metric;
  report: PracticeReport;
  view: ReportView;
}

function MetricValues({ metric, report: { rows }, view }: MetricCardProps) {
  if (view === 'tables') {
    const columns = Object.entries({ Period: formatRange, ...metric.columns });
    return (
      <DataTable
        label={metric.title}
        columns={columns.map(([header, renderCell]) => ({ header, renderCell }))}
        items={rows.map((row) => ({ ...row, id: row.from }))}
      />
    );
  }
  const hasValues = rows.some((row) => metric.plot.series[0].getValue(row) !== null);
  if (hasValues) return <MetricChart metric={metric} rows={rows} />;
  return (
    <Text c="dimmed" ta="center" py={80}>
      Nothing to chart. Try a longer period.
    </Text>
  );
}

export function MetricCard({ metric, report, view }: MetricCardProps) {
  const warning = metric.getWarning?.(report);
  return (
    <Card component="section" aria-label={metric.title}>
      <Stack gap="sm">
        <div>
          <Title order={2}>{metric.title}</Title>
          <Group justify="space-between" gap={0}>
            <Text fz="1.75rem" fw={700}>
              {metric.getHeadline(report)}
            </Text>
            {warning && <Badge color="yellow">{warning}</Badge>}
          </Group>
          <Text size="sm">{metric.getDetail(report)}</Text>
        </div>
        <MetricValues metric={metric} report={report} view={view} />
        <Text size="xs" c="dimmed">
          {metric.definition}
        </Text>
      </Stack>
    </Card>
  );
}
