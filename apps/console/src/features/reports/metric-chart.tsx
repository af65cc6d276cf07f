import '@mantine/charts/styles.css';
import { LineChart } from '@mantine/charts';
import type { ReportRow } from '@portal/domain';
import type { Metric } from './metrics';
import { formatShortRange } from './wording';

const PRIMARY_LINE = { color: 'var(--mantine-color-teal-text)' };
const SECONDARY_LINE = { color: 'var(--mantine-color-yellow-text)', strokeDasharray: '5 4' };
const MAX_LARGE_DOT_COUNT = 40;

interface MetricChartProps {
  metric: Metric;
  rows: ReportRow[];
}

export function MetricChart({ metric, rows }: MetricChartProps) {
  const { series, formatValue, allowDecimals = false } = metric.plot;
  const points = rows.map((row) => ({
    period: formatShortRange(row),
    ...Object.fromEntries(series.map(({ label, getValue }) => [label, getValue(row)])),
  }));
  return (
    <LineChart
      role="img"
      aria-label={`Chart: ${metric.title}. Choose Tables for its values.`}
      h={series.length > 1 ? 230 : 190}
      data={points}
      dataKey="period"
      series={series.map(({ label }, index) => ({
        name: label,
        ...(index === 0 ? PRIMARY_LINE : SECONDARY_LINE),
      }))}
      curveType="linear"
      connectNulls={false}
      valueFormatter={formatValue}
      withLegend={series.length > 1}
      textColor="var(--mantine-color-dimmed)"
      gridColor="var(--console-divider)"
      dotProps={{ r: rows.length > MAX_LARGE_DOT_COUNT ? 1 : 3 }}
      xAxisProps={{ minTickGap: 24, padding: { left: 12, right: 12 } }}
      yAxisProps={{ width: 'auto', allowDecimals }}
      // An image must have no focusable content. The tables serve keyboards and screen readers.
      lineChartProps={{ accessibilityLayer: false, margin: { top: 8, left: 12 } }}
    />
  );
}
