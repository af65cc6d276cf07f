import type { ReportRow } from '@portal/domain';
import type { CsvColumns } from '../../http/csv';

function createAnswerColumns(label: string, key: 'requests' | 'messages'): CsvColumns<ReportRow> {
  return {
    [`${label} answered`]: (row) => row[key].answeredCount,
    [`${label} median (minutes)`]: (row) => row[key].medianMinutes,
    [`${label} 90th percentile (minutes)`]: (row) => row[key].p90Minutes,
    [`${label} closed without an answer`]: (row) => row[key].closedWithoutAnswerCount,
    [`${label} still unanswered`]: (row) => row[key].unansweredCount,
    [`${label} oldest unanswered (minutes)`]: (row) => row[key].oldestUnansweredMinutes,
  };
}

export const REPORT_CSV_COLUMNS: CsvColumns<ReportRow> = {
  From: (row) => row.from,
  To: (row) => row.to,
  'Attended visits': (row) => row.preregistrations.total,
  'No-shows': (row) => row.noShows.count,
  'No-show rate (%)': (row) => row.noShows.percent,
  'Visits with no outcome': (row) => row.visitsWithoutOutcomeCount,
  'Preregistered visits': (row) => row.preregistrations.count,
  'Preregistration rate (%)': (row) => row.preregistrations.percent,
  'Attended in-person visits': (row) => row.selfCheckIns.total,
  'Self check-ins': (row) => row.selfCheckIns.count,
  'Self check-in rate (%)': (row) => row.selfCheckIns.percent,
  ...createAnswerColumns('Requests', 'requests'),
  ...createAnswerColumns('Messages', 'messages'),
  'Patients who used the app': (row) => row.activePatientCount,
};
