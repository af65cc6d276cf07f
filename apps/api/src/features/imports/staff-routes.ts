import {
  createPageSchema,
  type ImportKind,
  ImportLayoutSchema,
  ImportParamsSchema,
  ImportResultSchema,
  type ImportUpload,
  ImportUploadSchema,
  LikelyMoveAnswerSchema,
  LikelyMoveSchema,
  MAX_IMPORT_BYTES,
  PageQuerySchema,
} from '@portal/domain';
import type { PracticeScope } from '../../access/scopes';
import { requireStaff, requireStaffItem } from '../../access/staff-access';
import { likelyMoves } from '../../db/schema/imports';
import { CSV_RESPONSE } from '../../http/csv';
import { defineRoute, IdParamsSchema } from '../../http/route';
import { getPracticeTopic } from '../../live/topics';
import type { Services } from '../../services';
import { answerLikelyMove } from './appointments/answer-likely-move';
import { listLikelyMoves } from './appointments/likely-moves';
import { describeLayout } from './mappings';
import type { ImportInput } from './records';
import { type ImportOptions, runImport } from './run-import';

interface UploadRequest {
  scope: PracticeScope;
  params: { kind: ImportKind };
  body: ImportUpload;
}

/** The file is never stored, so each step of an import posts it again. */
const fileUpload = {
  method: 'POST',
  access: requireStaff(['manager', 'import']),
  params: ImportParamsSchema,
  upload: { schema: ImportUploadSchema, maxFileBytes: MAX_IMPORT_BYTES, capacity: 'imports' },
} as const;

function toImportInput({ params, body }: UploadRequest): ImportInput {
  return { kind: params.kind, bytes: body.file, mapping: body.mapping };
}

function importUpload(
  { db, live }: Services,
  request: UploadRequest,
  options: Pick<ImportOptions, 'dryRun' | 'keepCells'>,
) {
  const topic = getPracticeTopic(request.scope.practiceId);
  const { progressId, unmarkDeceased } = request.body;
  return runImport(db, request.scope, {
    ...toImportInput(request),
    ...options,
    unmarkDeceased,
    onProgress(progress) {
      if (progressId) live.publish(topic, { event: 'importProgress', id: progressId, progress });
    },
  });
}

export const staffImportRoutes = [
  defineRoute({
    ...fileUpload,
    path: '/staff/imports/{kind}',
    summary: 'Import a CSV, xlsx or FHIR R4 file',
    description: 'Bad rows are reported while the rest load. Posting a file again changes nothing.',
    response: ImportResultSchema,
    handle: async (services, request) =>
      (await importUpload(services, request, { dryRun: false })).toResult(),
  }),
  defineRoute({
    ...fileUpload,
    path: '/staff/imports/{kind}/columns',
    summary: "List a file's columns and propose their mapping",
    response: ImportLayoutSchema,
    handle: ({ db }, request) => describeLayout(db, request.scope, toImportInput(request)),
  }),
  defineRoute({
    ...fileUpload,
    path: '/staff/imports/{kind}/preview',
    summary: 'Get the result of an import without changing anything',
    response: ImportResultSchema,
    handle: async (services, request) =>
      (await importUpload(services, request, { dryRun: true })).toResult(),
  }),
  defineRoute({
    ...fileUpload,
    path: '/staff/imports/{kind}/rejected-rows',
    summary: 'Download the rows that an import of a file rejects, as CSV',
    ...CSV_RESPONSE,
    handle: async (services, request) =>
      (
        await importUpload(services, request, { dryRun: true, keepCells: true })
      ).exportRejectedRows(),
  }),
  defineRoute({
    method: 'GET',
    path: '/staff/likely-moves',
    summary: 'List the imported rows that may be a new time for a visit, soonest first',
    access: requireStaff(),
    query: PageQuerySchema,
    response: createPageSchema(LikelyMoveSchema),
    handle: ({ db }, { scope, query }) => listLikelyMoves(db, scope, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/staff/likely-moves/{id}/answer',
    summary: 'Move the visit, keep both visits, or dismiss the row',
    description: '`expectedVersion` is the `version` of the listed `appointment`.',
    access: requireStaffItem(likelyMoves),
    params: IdParamsSchema,
    body: LikelyMoveAnswerSchema,
    handle: (services, { scope, params, body }) =>
      answerLikelyMove(services, scope, params.id, body),
  }),
];
