import type { AnswerTimes, AuditAction } from '@portal/domain';
import { type SQL, sql } from 'drizzle-orm';
import type { PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { appointments } from '../../db/schema/appointments';
import { auditEvents, REQUEST_ACTIONS } from '../../db/schema/audit';
import { messages, threads } from '../../db/schema/messages';
import { aggregateByBucket, type Timeline } from './buckets';

export const EMPTY_ANSWER_TIMES: AnswerTimes = {
  answeredCount: 0,
  medianMinutes: null,
  p90Minutes: null,
  closedWithoutAnswerCount: 0,
  unansweredCount: 0,
  oldestUnansweredMinutes: null,
};

const ANSWER_ACTIONS: AuditAction[] = [
  'appointment.confirm',
  'appointment.decline',
  'appointment.cancelByStaff',
];
/** Every action that the transition table allows on an open request. */
const CLOSING_ACTIONS: AuditAction[] = [
  ...ANSWER_ACTIONS,
  'appointment.withdraw',
  'appointment.cancel',
  'appointment.checkInByStaff',
  'appointment.markNoShow',
];

/** Aggregates facts with `occurred_at`, `answered_at` and `is_closed`. */
function buildAggregates(now: Date): SQL {
  const buildMinutesUntil = (end: SQL) =>
    sql`greatest(0, ceil(extract(epoch from ${end} - occurred_at) / 60))`;
  const buildPercentile = (fraction: number) => sql`
    percentile_disc(${fraction}::float8)
    within group (order by ${buildMinutesUntil(sql`answered_at`)})
    filter (where answered_at is not null)`;
  return sql`
    count(answered_at) as "answeredCount",
    ${buildPercentile(0.5)} as "medianMinutes",
    ${buildPercentile(0.9)} as "p90Minutes",
    count(*) filter (where is_closed and answered_at is null) as "closedWithoutAnswerCount",
    count(*) filter (where not is_closed) as "unansweredCount",
    max(${buildMinutesUntil(sql`${now}::timestamptz`)})
      filter (where not is_closed) as "oldestUnansweredMinutes"`;
}

export function measureRequests(db: Database, scope: PracticeScope, timeline: Timeline) {
  // Canceling a request that never got a time takes effect at once, and asks for no answer.
  const isImmediateCancellation = sql`(request.action = 'appointment.cancel' and (
    select starts_at is null from ${appointments} where id = request.subject_id))`;
  return aggregateByBucket<AnswerTimes>(db, timeline, {
    facts: sql`
      select request.occurred_at,
        case when closing.action in ${ANSWER_ACTIONS} then closing.occurred_at end as answered_at,
        closing.action is not null as is_closed
      from ${auditEvents} as request
      left join lateral (
        select action, occurred_at from ${auditEvents}
        where chart_id = request.chart_id and read_period is null
          and subject_id = request.subject_id and id > request.id and action in ${CLOSING_ACTIONS}
        order by id limit 1) as closing on true
      where request.practice_id = ${scope.practiceId} and request.actor_kind = 'patient'
        and request.action in ${REQUEST_ACTIONS} and not ${isImmediateCancellation}`,
    aggregates: buildAggregates(scope.now),
  });
}

/**
 * The questions, replies and "done" marks from `start` on. Of a thread's earlier history it keeps
 * only a last question that was still open, so that its exchange is not counted as a new one.
 */
function selectThreadEvents(practiceId: string, start: string): SQL {
  const isText = sql`thread_id = thread.id and kind = 'text' and retracted_at is null`;
  return sql`
    select message.thread_id, message.sent_at as occurred_at, message.sequence,
      case message.sender when 'patient' then 'question' else 'reply' end as kind
    from ${threads} as thread
    left join lateral (
      select sequence, sender = 'patient' and not exists (
        select from ${auditEvents}
        where chart_id = thread.chart_id and read_period is null and action = 'thread.markDone'
          and occurred_at >= sent_at and occurred_at < ${start}) as is_open
      from ${messages} where ${isText} and sent_at < ${start}
      order by sequence desc limit 1) as previous on true
    cross join lateral (
      select * from ${messages}
      where ${isText} and sequence >= coalesce(previous.sequence, 0)
        and (sent_at >= ${start} or previous.is_open)
      offset 0) as message
    where thread.practice_id = ${practiceId} and thread.sort_at >= ${start}
    union all
    select subject_id, occurred_at, null, 'done' from ${auditEvents}
    where practice_id = ${practiceId} and category = 'thread' and action = 'thread.markDone'
      and occurred_at >= ${start}`;
}

/** An exchange is a run of patient messages, up to the reply or "done" mark that closes it. */
export function measureMessages(db: Database, scope: PracticeScope, timeline: Timeline) {
  return aggregateByBucket<AnswerTimes>(db, timeline, {
    facts: sql`
      with event as (${selectThreadEvents(scope.practiceId, timeline.start)}),
      numbered as (
        select *, count(*) filter (where kind <> 'question') over (
          partition by thread_id order by occurred_at, sequence nulls last
          rows between unbounded preceding and 1 preceding) as exchange_number
        from event)
      select min(occurred_at) filter (where kind = 'question') as occurred_at,
        min(occurred_at) filter (where kind = 'reply') as answered_at,
        bool_or(kind <> 'question') as is_closed
      from numbered
      group by thread_id, exchange_number`,
    aggregates: buildAggregates(scope.now),
  });
}
