import * as v from 'valibot';
import { AppointmentSchema } from '../appointments/schemas';
import { InstantSchema } from '../fields/dates';
import { FileSchema } from '../fields/file';
import { createTextSchema, IdSchema } from '../fields/text';
import { VersionCheckSchema } from '../http/versioning';
import { ChartSchema } from '../patients/schemas';
import { IMPORT_FIELDS, IMPORT_FORMATS, IMPORT_KINDS } from './fields';

const MAX_HEADER_LENGTH = 500;

export const ImportParamsSchema = v.object({ kind: v.picklist(IMPORT_KINDS) });

const ImportMappingSchema = v.record(
  v.picklist([...new Set(Object.values(IMPORT_FIELDS).flat())]),
  createTextSchema(MAX_HEADER_LENGTH),
);

export const ImportUploadSchema = v.object({
  file: FileSchema,
  mapping: v.optional(
    v.pipe(
      v.string(),
      v.description('A JSON object of headers by field, such as {"dateOfBirth":"Born"}.'),
      v.parseJson(),
      ImportMappingSchema,
    ),
    '{}',
  ),
  unmarkDeceased: v.optional(
    v.pipe(
      v.picklist(['true', 'false']),
      v.description('Lets a row remove a deceased mark. Otherwise such a row is rejected.'),
      v.transform((text) => text === 'true'),
    ),
  ),
  progressId: v.optional(
    v.pipe(IdSchema, v.description('The `id` of the `importProgress` events on /staff/live.')),
  ),
});
export type ImportUpload = v.InferOutput<typeof ImportUploadSchema>;

export const ImportLayoutSchema = v.object({
  format: v.picklist(IMPORT_FORMATS),
  columns: v.array(v.string()),
  mapping: v.array(v.object({ field: v.string(), column: v.string() })),
  missingColumns: v.nullable(
    v.pipe(v.string(), v.description('Names the required fields that have no column.')),
  ),
});
export type ImportLayout = v.InferOutput<typeof ImportLayoutSchema>;

const RowIssueSchema = v.object({ row: v.number(), reason: v.string() });
export type RowIssue = v.InferOutput<typeof RowIssueSchema>;

export const ImportResultSchema = v.object({
  created: v.number(),
  updated: v.number(),
  unchanged: v.number(),
  skipped: v.number(),
  rejected: v.array(RowIssueSchema),
  warnings: v.optional(
    v.pipe(v.array(RowIssueSchema), v.description('Notes on rows that were not rejected.')),
  ),
  notableChanges: v.optional(
    v.pipe(
      v.array(RowIssueSchema),
      v.description('The rows that move a visit or remove a deceased mark.'),
    ),
  ),
  likelyMoves: v.optional(
    v.pipe(v.number(), v.description('How many of the skipped rows await an answer from staff.')),
  ),
});
export type ImportResult = v.InferOutput<typeof ImportResultSchema>;

/** A row without an id, which is either a new time for `appointment` or a separate visit. */
export const LikelyMoveSchema = v.object({
  id: v.string(),
  patient: ChartSchema,
  startsAt: InstantSchema,
  providerName: v.string(),
  appointment: v.object({
    ...v.pick(AppointmentSchema, ['id', 'status', 'startsAt', 'version']).entries,
    providerName: v.string(),
  }),
});
export type LikelyMove = v.InferOutput<typeof LikelyMoveSchema>;

export const LikelyMoveAnswerSchema = v.object({
  answer: v.picklist(['move', 'keep_both', 'dismiss']),
  ...VersionCheckSchema.entries,
});
export type LikelyMoveAnswer = v.InferOutput<typeof LikelyMoveAnswerSchema>;
