import * as v from 'valibot';
import { InstantSchema } from '../fields/dates';
import { IdSchema } from '../fields/text';
import { PageQuerySchema } from '../http/pagination';
import { ChartSchema, RELATIONSHIPS } from '../patients/schemas';
import { NewMessageSchema, SequenceSchema, ThreadBaseSchema } from './schemas';

export const StaffThreadSchema = v.object({
  ...ThreadBaseSchema.entries,
  awaitingReplySince: v.nullable(InstantSchema),
  possibleEmergency: v.boolean(),
  patient: ChartSchema,
});
export type StaffThread = v.InferOutput<typeof StaffThreadSchema>;

const ThreadAccountSchema = v.object({
  id: v.string(),
  email: v.string(),
  relationship: v.picklist(RELATIONSHIPS),
  hasAccess: v.boolean(),
});
export type ThreadAccount = v.InferOutput<typeof ThreadAccountSchema>;

export const StaffThreadDetailSchema = v.object({
  ...StaffThreadSchema.entries,
  accounts: v.pipe(
    v.array(ThreadAccountSchema),
    v.description('Every account that can read the thread, or once could.'),
  ),
});
export type StaffThreadDetail = v.InferOutput<typeof StaffThreadDetailSchema>;

export const StaffThreadQuerySchema = v.object({
  filter: v.optional(
    v.pipe(
      v.picklist(['all', 'nonempty', 'open']),
      v.description(
        '`open` threads await a reply: possible emergencies lead, then the longest waiting. ' +
          'The other filters list the most recent first.',
      ),
    ),
    'all',
  ),
  patientId: v.optional(IdSchema),
  ...PageQuerySchema.entries,
});
export type StaffThreadQuery = v.InferOutput<typeof StaffThreadQuerySchema>;

export const InboxSummarySchema = v.object({
  openCount: v.number(),
  emergencyCount: v.number(),
  oldestEmergency: v.nullable(StaffThreadSchema),
});
export type InboxSummary = v.InferOutput<typeof InboxSummarySchema>;

export const LastSeenSchema = v.object({
  lastSeenSequence: v.optional(
    v.pipe(
      SequenceSchema,
      v.description(
        "The newest message seen. A later patient message or colleague's reply causes a 409.",
      ),
    ),
  ),
});

export const NewReplySchema = v.object({ ...NewMessageSchema.entries, ...LastSeenSchema.entries });
export type NewReply = v.InferOutput<typeof NewReplySchema>;
