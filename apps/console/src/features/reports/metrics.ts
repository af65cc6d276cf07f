import type { PracticeReport, ReportRow } from '@portal/domain';
import { formatCount } from '../../wording/format-count';
import { formatHours, formatMinutes, formatNumber, formatPercent, toHours } from './wording';

interface Series {
  label: string;
  getValue: (row: ReportRow) => number | null;
}

interface Plot {
  series: [Series] | [Series, Series];
  formatValue: (value: number) => string;
  allowDecimals?: boolean;
}

export interface Metric {
  title: string;
  definition: string;
  getHeadline: (report: PracticeReport) => string;
  getDetail: (report: PracticeReport) => string;
  /** Describes what is unresolved, and therefore missing from the headline. */
  getWarning?: (report: PracticeReport) => string | undefined;
  plot: Plot;
  /** Maps each header of the table to the function that formats its cell. */
  columns: Record<string, (row: ReportRow) => string>;
}

function defineRate(
  key: 'noShows' | 'preregistrations' | 'selfCheckIns',
  countLabel: string,
): Omit<Metric, 'title' | 'definition'> {
  return {
    getHeadline: ({ summary }) => formatPercent(summary[key].percent),
    getDetail: ({ summary }) =>
      `${formatNumber(summary[key].count)} of ${formatCount(summary[key].total, 'visit')}`,
    plot: {
      series: [{ label: countLabel, getValue: (row) => row[key].percent }],
      formatValue: formatPercent,
    },
    columns: {
      Rate: (row) => formatPercent(row[key].percent),
      [countLabel]: (row) => formatNumber(row[key].count),
      Visits: (row) => formatNumber(row[key].total),
    },
  };
}

function defineAnswerTime(key: 'requests' | 'messages'): Omit<Metric, 'title' | 'definition'> {
  return {
    getHeadline: ({ summary }) => formatMinutes(summary[key].medianMinutes),
    getDetail({ summary }) {
      const { answeredCount, p90Minutes, closedWithoutAnswerCount } = summary[key];
      const counts = `${formatNumber(answeredCount)} answered, ${formatNumber(closedWithoutAnswerCount)} closed without an answer.`;
      return p90Minutes === null
        ? counts
        : `Half within this time, 90% within ${formatMinutes(p90Minutes)}. ${counts}`;
    },
    getWarning({ summary }) {
      const { unansweredCount, oldestUnansweredMinutes } = summary[key];
      if (unansweredCount === 0) return undefined;
      return `${formatNumber(unansweredCount)} still unanswered, oldest ${formatMinutes(oldestUnansweredMinutes)}`;
    },
    plot: {
      series: [
        { label: 'Median', getValue: (row) => toHours(row[key].medianMinutes) },
        { label: '90th percentile', getValue: (row) => toHours(row[key].p90Minutes) },
      ],
      formatValue: formatHours,
      allowDecimals: true,
    },
    columns: {
      Median: (row) => formatMinutes(row[key].medianMinutes),
      '90th percentile': (row) => formatMinutes(row[key].p90Minutes),
      Answered: (row) => formatNumber(row[key].answeredCount),
      'Still unanswered': (row) => formatNumber(row[key].unansweredCount),
      'Closed without an answer': (row) => formatNumber(row[key].closedWithoutAnswerCount),
    },
  };
}

const noShowRate = defineRate('noShows', 'No-shows');

export const METRICS: Metric[] = [
  {
    ...noShowRate,
    title: 'No-shows',
    definition:
      'Visits marked as a no-show, out of no-shows and attended visits (checked in or completed). Canceled visits, and past visits with no outcome, are not in the rate.',
    getWarning: ({ summary: { visitsWithoutOutcomeCount: count } }) =>
      count === 0 ? undefined : `${formatCount(count, 'past visit')} with no outcome`,
    columns: {
      ...noShowRate.columns,
      'No outcome': (row) => formatNumber(row.visitsWithoutOutcomeCount),
    },
  },
  {
    title: 'Patients who use the app',
    definition:
      'Patients whose record the app loaded, for them or for a guardian. Each counts once in a day, week or month, and once in the total. A partial week or month at either end shows fewer.',
    getHeadline: ({ summary }) => formatNumber(summary.activePatientCount),
    getDetail: ({ enrollment }) =>
      `With access today: ${formatNumber(enrollment.count)} of ${formatCount(enrollment.total, 'patient')}`,
    plot: {
      series: [{ label: 'Patients', getValue: (row) => row.activePatientCount }],
      formatValue: formatNumber,
    },
    columns: { Patients: (row) => formatNumber(row.activePatientCount) },
  },
  {
    ...defineRate('preregistrations', 'Preregistered'),
    title: 'Preregistration',
    definition:
      'Attended visits with a preregistration, out of all attended visits, including those of patients without the app.',
  },
  {
    ...defineRate('selfCheckIns', 'Self check-ins'),
    title: 'Self check-in',
    definition:
      'Visits checked in from the app, out of all attended in-person visits. A check-in that was undone does not count.',
  },
  {
    ...defineAnswerTime('requests'),
    title: 'Time to answer requests',
    definition:
      'From a request to book, move or cancel until staff schedule, decline or cancel, nights and weekends included. One that is withdrawn, or ended by a check-in or no-show, is closed without an answer.',
  },
  {
    ...defineAnswerTime('messages'),
    title: 'Time to answer messages',
    definition:
      'From a patient’s first unanswered message to the reply, nights and weekends included. Automatic and removed messages are not replies. One marked as done is closed without an answer.',
  },
];
