import * as v from 'valibot';
import { PlainDateSchema } from '../fields/dates';

export const ReportQuerySchema = v.object({
  from: PlainDateSchema,
  to: PlainDateSchema,
  interval: v.picklist(['day', 'week', 'month']),
});
export type ReportQuery = v.InferOutput<typeof ReportQuerySchema>;

const RateSchema = v.object({
  count: v.number(),
  total: v.number(),
  percent: v.pipe(v.nullable(v.number()), v.description('One decimal. Null when total is 0.')),
});
export type Rate = v.InferOutput<typeof RateSchema>;

const AnswerTimesSchema = v.object({
  answeredCount: v.number(),
  medianMinutes: v.nullable(v.number()),
  p90Minutes: v.nullable(v.number()),
  closedWithoutAnswerCount: v.number(),
  unansweredCount: v.number(),
  oldestUnansweredMinutes: v.nullable(v.number()),
});
export type AnswerTimes = v.InferOutput<typeof AnswerTimesSchema>;

const ReportRowSchema = v.object({
  from: v.string(),
  to: v.string(),
  noShows: RateSchema,
  visitsWithoutOutcomeCount: v.number(),
  preregistrations: RateSchema,
  selfCheckIns: RateSchema,
  requests: AnswerTimesSchema,
  messages: AnswerTimesSchema,
  activePatientCount: v.number(),
});
export type ReportRow = v.InferOutput<typeof ReportRowSchema>;

export const PracticeReportSchema = v.object({
  summary: ReportRowSchema,
  rows: v.array(ReportRowSchema),
  enrollment: v.pipe(
    RateSchema,
    v.description('Living patients to whom an account has access now, whatever the range.'),
  ),
});
export type PracticeReport = v.InferOutput<typeof PracticeReportSchema>;
