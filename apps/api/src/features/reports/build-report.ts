import {
  isReportRangeTooLong,
  MAX_REPORT_DAYS,
  type PracticeReport,
  type Rate,
  type ReportQuery,
  type ReportRange,
  type ReportRow,
  splitReportRange,
} from '@portal/domain';
import type { PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { ApiError } from '../../http/api-error';
import { assertDateOrder } from '../audit/search';
import { EMPTY_ANSWER_TIMES, measureMessages, measureRequests } from './answer-times';
import { countActivePatients, countEnrollment } from './app-usage';
import { createTimeline, SUMMARY_BUCKET } from './buckets';
import { countVisits, EMPTY_VISIT_COUNTS } from './visit-counts';

function assertRangeLength(range: ReportRange): void {
  if (!isReportRangeTooLong(range)) return;
  const detail = `from and to must span at most ${MAX_REPORT_DAYS} days.`;
  throw new ApiError('invalid_input', detail, [
    { field: 'to', code: 'too_large', limit: MAX_REPORT_DAYS, detail },
  ]);
}

function createRate(count: number, total: number): Rate {
  return { count, total, percent: total === 0 ? null : Math.round((1000 * count) / total) / 10 };
}

export async function buildReport(
  db: Database,
  scope: PracticeScope,
  query: ReportQuery,
): Promise<PracticeReport> {
  assertDateOrder(query);
  assertRangeLength(query);

  const timeline = createTimeline(query, scope.timeZone);
  // Sequential, so that a report takes only one connection from the pool that serves patients.
  const visitCounts = await countVisits(db, scope, timeline);
  const requestTimes = await measureRequests(db, scope, timeline);
  const messageTimes = await measureMessages(db, scope, timeline);
  const activePatients = await countActivePatients(db, scope, timeline);
  const { enrolledCount, patientCount } = await countEnrollment(db, scope);

  function buildRow({ from, to }: ReportRange, bucket: number): ReportRow {
    const visits = visitCounts.get(bucket) ?? EMPTY_VISIT_COUNTS;
    return {
      from,
      to,
      noShows: createRate(visits.noShow, visits.noShow + visits.attended),
      visitsWithoutOutcomeCount: visits.withoutOutcome,
      preregistrations: createRate(visits.preregistered, visits.attended),
      selfCheckIns: createRate(visits.selfCheckedIn, visits.attendedInPerson),
      requests: requestTimes.get(bucket) ?? EMPTY_ANSWER_TIMES,
      messages: messageTimes.get(bucket) ?? EMPTY_ANSWER_TIMES,
      activePatientCount: activePatients.get(bucket)?.patientCount ?? 0,
    };
  }

  return {
    summary: buildRow(query, SUMMARY_BUCKET),
    rows: splitReportRange(query).map((range, index) => buildRow(range, index + 1)),
    enrollment: createRate(enrolledCount, patientCount),
  };
}
