import * as v from 'valibot';
import { InstantSchema } from '../fields/dates';
import { failWith } from '../fields/field-errors';
import { createTextSchema, IdSchema, NameSchema, removeInvisibleCharacters } from '../fields/text';
import { PageQuerySchema } from '../http/pagination';
import { ChartSchema } from '../patients/schemas';
import { PracticeSchema } from '../practices/schemas';
import { parseHttpsUrl } from './https-url';
import { PdfFileSchema } from './pdf-file';

export const DOCUMENT_KINDS = ['pdf', 'link', 'note'] as const;
export const MAX_DOCUMENT_BODY_LENGTH = 10_000;
const MAX_URL_LENGTH = 2048;

const DocumentBaseSchema = v.object({
  id: v.string(),
  patientId: v.string(),
  practiceId: v.string(),
  title: v.string(),
  kind: v.picklist(DOCUMENT_KINDS),
  url: v.pipe(v.nullable(v.string()), v.description('The address of a link.')),
  body: v.pipe(
    v.nullable(v.string()),
    v.description('The text of a note, or a message that accompanies a link or PDF.'),
  ),
  sentAt: InstantSchema,
});

export const DocumentSchema = v.object({
  ...DocumentBaseSchema.entries,
  readAt: v.pipe(v.nullable(InstantSchema), v.description('When this account first opened it.')),
  practice: PracticeSchema,
});
export type PatientDocument = v.InferOutput<typeof DocumentSchema>;

export const StaffDocumentSchema = v.object({
  ...DocumentBaseSchema.entries,
  readAt: v.pipe(v.nullable(InstantSchema), v.description('When any account first opened it.')),
  retractedAt: v.nullable(InstantSchema),
  patient: ChartSchema,
});
export type StaffDocument = v.InferOutput<typeof StaffDocumentSchema>;

export const StaffDocumentQuerySchema = v.object({
  patientId: v.optional(IdSchema),
  ...PageQuerySchema.entries,
});
export type StaffDocumentQuery = v.InferOutput<typeof StaffDocumentQuerySchema>;

/** Empty for a note. */
const LinkUrlSchema = v.pipe(
  createTextSchema(MAX_URL_LENGTH),
  v.description('For a link: an address that starts with `https://`.'),
  v.transform((text) => text && parseHttpsUrl(removeInvisibleCharacters(text))?.href),
  v.string(failWith('invalid_url')),
);

const newDocumentEntries = {
  patientId: IdSchema,
  title: NameSchema,
  body: v.nullish(createTextSchema(MAX_DOCUMENT_BODY_LENGTH), ''),
};

export const NewDocumentSchema = v.pipe(
  v.object({
    ...newDocumentEntries,
    kind: v.pipe(
      v.picklist(['link', 'note']),
      v.description('To send a PDF, post `multipart/form-data` instead.'),
    ),
    url: v.nullish(LinkUrlSchema, ''),
  }),
  v.forward(
    v.partialCheck(
      [['kind'], ['body']],
      ({ kind, body }) => kind !== 'note' || removeInvisibleCharacters(body) !== '',
      failWith('required'),
    ),
    ['body'],
  ),
  v.forward(
    v.partialCheck(
      [['kind'], ['url']],
      ({ kind, url }) => (kind === 'link') === Boolean(url),
      ({ input }) => failWith(input.kind === 'link' ? 'required' : 'invalid_value'),
    ),
    ['url'],
  ),
);
export type NewDocument = v.InferOutput<typeof NewDocumentSchema>;

export const PdfUploadSchema = v.object({
  ...newDocumentEntries,
  kind: v.optional(v.picklist(['pdf']), 'pdf'),
  file: PdfFileSchema,
});
export type PdfUpload = v.InferOutput<typeof PdfUploadSchema>;
