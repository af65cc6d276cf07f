import * as v from 'valibot';
import { InstantSchema } from '../fields/dates';
import { createIntegerSchema } from '../fields/numbers';
import { createRequiredTextSchema, IdSchema } from '../fields/text';
import { createPageSchema, PageQuerySchema } from '../http/pagination';
import { PracticeSchema } from '../practices/schemas';

export const MAX_MESSAGE_LENGTH = 1000;
export const MESSAGE_SENDERS = ['patient', 'staff'] as const;
export const MESSAGE_KINDS = ['text', 'your_turn'] as const;
/** Replaces the body of a retracted message for patients, and in every thread preview. */
export const RETRACTED_MESSAGE_BODY = 'The office removed this message.';

export const SequenceSchema = createIntegerSchema(0, 2 ** 31 - 1);

export const MessageSchema = v.object({
  id: v.string(),
  threadId: v.string(),
  sequence: v.pipe(v.number(), v.description('Counts from 1 in each thread, without gaps.')),
  sender: v.picklist(MESSAGE_SENDERS),
  senderAccountId: v.nullable(v.string()),
  staffName: v.nullable(v.string()),
  kind: v.picklist([...MESSAGE_KINDS, 'retracted']),
  body: v.string(),
  sentAt: InstantSchema,
  state: v.pipe(v.picklist(['sent', 'read']), v.description('Whether the other side has read it.')),
  possibleEmergency: v.boolean(),
});
export type Message = v.InferOutput<typeof MessageSchema>;

const RetractedSequencesSchema = v.optional(
  v.pipe(
    v.array(v.number()),
    v.description('All retracted messages of the thread, if any. Remove their saved bodies.'),
  ),
);

export const MessagePageSchema = v.object({
  ...createPageSchema(MessageSchema).entries,
  retractedSequences: RetractedSequencesSchema,
});
export type MessagePage = v.InferOutput<typeof MessagePageSchema>;

export const MessageBodySchema = createRequiredTextSchema(MAX_MESSAGE_LENGTH);

export const NewMessageSchema = v.object({
  id: v.pipe(IdSchema, v.description('Client-generated. A resend returns the stored message.')),
  body: MessageBodySchema,
});
export type NewMessage = v.InferOutput<typeof NewMessageSchema>;

export const MessageListQuerySchema = v.object({
  afterSequence: v.optional(SequenceSchema, 0),
  ...PageQuerySchema.entries,
});
export type MessageListQuery = v.InferOutput<typeof MessageListQuerySchema>;

export const ReadMarkSchema = v.object({
  sequence: v.optional(
    v.pipe(SequenceSchema, v.description('The newest message seen. Defaults to the last one.')),
  ),
});

export const ThreadBaseSchema = v.object({
  id: v.string(),
  patientId: v.string(),
  practiceId: v.string(),
  lastMessageAt: v.nullable(InstantSchema),
  lastMessage: v.nullable(v.pick(MessageSchema, ['sender', 'kind', 'body'])),
  unreadCount: v.number(),
});

export const ThreadSchema = v.object({
  ...ThreadBaseSchema.entries,
  shared: v.pipe(v.boolean(), v.description('Another account can read this thread too.')),
  practice: PracticeSchema,
  retractedSequences: RetractedSequencesSchema,
});
export type Thread = v.InferOutput<typeof ThreadSchema>;
