import type { Readable } from 'node:stream';
import { type AuditEvent, type AuditFilter, getFullName, toWallTime } from '@portal/domain';
import { recordChange } from '../../access/audit';
import type { PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { createCsvStream, type CsvColumns } from '../../http/csv';
import { assertDateOrder, readEventPage, serializeFilter } from './search';

const BATCH_SIZE = 1000;

function createColumns(timeZone: string): CsvColumns<AuditEvent> {
  return {
    'Time (UTC)': (event) => event.occurredAt,
    'Practice time': (event) => {
      const { date, time } = toWallTime(event.occurredAt, timeZone);
      return `${date} ${time}`;
    },
    Who: (event) => event.actorName,
    'Actor kind': (event) => event.actorKind,
    'Actor ID': (event) => event.actorId,
    What: (event) => event.description,
    Action: (event) => event.action,
    Patient: ({ patient }) => patient && getFullName(patient),
    'Record number': ({ patient }) => patient?.recordNumber,
    'Patient ID': ({ patient }) => patient?.id,
    Subject: (event) => event.subjectId,
  };
}

/** Each batch is a separate query, so a slow download holds no database connection. */
async function* generateEvents(db: Database, scope: PracticeScope, filter: AuditFilter) {
  let cursor: string | undefined;
  do {
    const page = await readEventPage(db, scope, { ...filter, cursor, limit: BATCH_SIZE });
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
}

export async function exportEvents(
  db: Database,
  scope: PracticeScope,
  filter: AuditFilter,
): Promise<Readable> {
  assertDateOrder(filter);
  await recordChange(db, scope, 'audit.export', serializeFilter(filter));
  return createCsvStream(createColumns(scope.timeZone), generateEvents(db, scope, filter));
}
