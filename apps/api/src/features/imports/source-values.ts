import type { ImportKind } from '@portal/domain';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { importedRecords } from '../../db/schema/imports';
import { InvalidRowError } from './errors';
import type { WriteStep } from './planner';
import type { Revision, RowOrigin } from './records';
import { buildInsertSteps } from './write-steps';

/** A chart, provider or visit in memory, with what its source has said of it. */
export interface TrackedRecord<Values> {
  id: string;
  /** True for a record that this import adds. */
  isNew?: boolean;
  sourceId: string | null;
  /** The last imported values. Null for a record that no import has matched. */
  imported: Partial<Values> | null;
  /** The `updatedAt` of the newest imported Revision, by `resource`. Stored with `imported`. */
  revisions?: Record<string, string> | null;
  hasSourceChanged?: boolean;
  /** The first row of this file that matched the record, and the values of all such rows. */
  claim?: { row: number; values: Partial<Values> };
}

/** The columns of a TrackedRecord, for a query that left-joins `importedRecords`. */
export function selectSourceColumns<Values>() {
  return {
    sourceId: importedRecords.sourceId,
    imported: sql<Partial<Values> | null>`${importedRecords.sourceValues}`,
    revisions: sql<Record<string, string> | null>`${importedRecords.sourceValues} -> 'revisions'`,
  };
}

export function isImportedKind(practiceId: string, kind: ImportKind): SQL | undefined {
  return and(eq(importedRecords.practiceId, practiceId), eq(importedRecords.kind, kind));
}

export function isSameValue(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  const areStrings = typeof first === 'string' && typeof second === 'string';
  return areStrings && first.toLowerCase() === second.toLowerCase();
}

function pickValues<Values>(
  values: Partial<Values>,
  isPicked: (field: keyof Values) => boolean,
): Partial<Values> {
  const picked: Partial<Values> = {};
  for (const field in values) {
    if (values[field] !== undefined && isPicked(field)) picked[field] = values[field];
  }
  return picked;
}

export function hasValues(values: object): boolean {
  return Object.keys(values).length > 0;
}

/** Returns the defined `values` that differ from every one of `others`, letter case aside. */
export function pickChanges<Values>(
  values: Partial<Values>,
  ...others: Partial<Record<keyof NoInfer<Values>, unknown>>[]
): Partial<Values> {
  return pickValues(values, (field) =>
    others.every((other) => !isSameValue(values[field], other[field])),
  );
}

/** Rejects a row that is older than one that has been imported for `record`. */
export function assertNotOutdated<Values>(record: TrackedRecord<Values>, { revision }: RowOrigin) {
  if (revision && revision.updatedAt < (record.revisions?.[revision.resource] ?? '')) {
    throw new InvalidRowError('A newer version of this has already been imported.');
  }
}

/**
 * Returns the values that no earlier row of this file gave, and rejects a row that contradicts one.
 * Otherwise two rows would overwrite each other, and a patient's correction, on every import.
 */
export function claimValues<Values>(
  record: TrackedRecord<Values>,
  origin: RowOrigin,
  values: Partial<NoInfer<Values>>,
): Partial<Values> {
  assertNotOutdated(record, origin);
  const { claim } = record;
  if (!claim) {
    record.claim = { row: origin.row, values: pickValues(values, () => true) };
    return record.claim.values;
  }
  const contradictions = pickValues(
    pickChanges(values, claim.values),
    (field) => claim.values[field] !== undefined && values[field] !== '',
  );
  if (hasValues(contradictions)) {
    throw new InvalidRowError(`This repeats row ${claim.row} with different details.`);
  }
  const addedValues = pickValues(values, (field) => claim.values[field] === undefined);
  record.claim = { row: claim.row, values: { ...addedValues, ...claim.values } };
  return addedValues;
}

export function rememberValues<Values>(
  record: TrackedRecord<Values>,
  values: Partial<NoInfer<Values>>,
  { sourceId = record.sourceId, revision }: { sourceId?: string | null; revision?: Revision } = {},
): void {
  const { imported, revisions } = record;
  if (revision && revision.updatedAt !== revisions?.[revision.resource]) {
    record.revisions = { ...revisions, [revision.resource]: revision.updatedAt };
    record.hasSourceChanged = true;
  }
  if (imported && sourceId === record.sourceId && !hasValues(pickChanges(values, imported))) return;
  record.sourceId = sourceId;
  record.imported = imported ? { ...imported, ...values } : values;
  record.hasSourceChanged = true;
}

export function buildSourceValueSteps<Values>(
  practiceId: string,
  kind: ImportKind,
  records: TrackedRecord<Values>[],
): WriteStep[] {
  const toRow = ({ id, sourceId, imported, revisions }: TrackedRecord<Values>) => ({
    subjectId: id,
    practiceId,
    kind,
    sourceId,
    sourceValues: revisions ? { ...imported, revisions } : imported,
  });
  const replaceValues = sql`on conflict (subject_id) do update
    set source_id = excluded.source_id, source_values = excluded.source_values`;
  const newRecords = records.filter(({ isNew }) => isNew);
  const changedRecords = records.filter((record) => !record.isNew && record.hasSourceChanged);
  return [
    ...buildInsertSteps(importedRecords, newRecords, toRow),
    ...buildInsertSteps(importedRecords, changedRecords, toRow, replaceValues),
  ];
}
