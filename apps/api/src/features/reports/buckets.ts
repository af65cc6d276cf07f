import { addDays, getStartOfDay, type ReportQuery, splitReportRange } from '@portal/domain';
import { type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';

/** Buckets are numbered from 1, as by `width_bucket`. This number stands for the whole range. */
export const SUMMARY_BUCKET = 0;

/** The instants that delimit a report. `end` is exclusive. */
export interface Timeline {
  start: string;
  end: string;
  bucketStarts: string[];
}

interface Aggregation {
  /** A query with an `occurred_at` column, which assigns each row to a bucket. */
  facts: SQL;
  /** A select list of aggregates over the columns of `facts`. */
  aggregates: SQL;
}

export function createTimeline(query: ReportQuery, timeZone: string): Timeline {
  return {
    start: getStartOfDay(query.from, timeZone),
    end: getStartOfDay(addDays(query.to, 1), timeZone),
    bucketStarts: splitReportRange(query).map(({ from }) => getStartOfDay(from, timeZone)),
  };
}

/** Returns the aggregates by bucket number. A bucket without facts has no entry. */
export async function aggregateByBucket<Figures>(
  db: Database,
  { start, end, bucketStarts }: Timeline,
  { facts, aggregates }: Aggregation,
): Promise<Map<number, Figures>> {
  const { rows } = await db.execute<{ bucket: number | null; figures: Figures }>(sql`
    with bucketed as (
      select *, width_bucket(occurred_at, ${sql.param(bucketStarts)}::timestamptz[]) as bucket
      from (${facts}) as fact
      where occurred_at >= ${start} and occurred_at < ${end})
    select bucket, to_jsonb(aggregated) - 'bucket' as figures
    from (select bucket, ${aggregates} from bucketed group by rollup (bucket)) as aggregated`);
  return new Map(rows.map(({ bucket, figures }) => [bucket ?? SUMMARY_BUCKET, figures]));
}
