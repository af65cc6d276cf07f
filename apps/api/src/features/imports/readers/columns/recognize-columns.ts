import {
  IMPORT_FIELDS,
  type ImportKind,
  type ImportMapping,
  listUnmetRequirements,
} from '@portal/domain';
import { toKeyword } from '../values/text';
import { HEADER_NAMES } from './header-names';

/** As in "DOB (MM/DD/YYYY)" or "Deceased (Y/N)". */
const FORMAT_HINT = /\(([mdy/.-]+|hh:mm|y\/n|required|optional)\)/i;

export function recognizeColumns(kind: ImportKind, columns: string[]): ImportMapping {
  const columnsByKeyword = new Map(
    columns.toReversed().map((column) => [toKeyword(column.replace(FORMAT_HINT, '')), column]),
  );
  const mapping: ImportMapping = {};
  for (const field of IMPORT_FIELDS[kind]) {
    const keyword = HEADER_NAMES[kind][field]?.find((name) => columnsByKeyword.has(name));
    if (keyword) mapping[field] = columnsByKeyword.get(keyword);
  }
  return mapping;
}

/** Describes each requirement that `mapping` does not meet, with the fields that would meet it. */
export function listMissingColumns(kind: ImportKind, mapping: ImportMapping): string[] {
  return listUnmetRequirements(kind, mapping).map(
    ({ description, alternatives }) =>
      `${description} (${alternatives.map((fields) => fields.join(' + ')).join(', or ')})`,
  );
}

function detectKind(columns: string[]): ImportKind | undefined {
  const isComplete = (kind: ImportKind) =>
    listMissingColumns(kind, recognizeColumns(kind, columns)).length === 0;
  const { startsAt, date, time, fullName } = recognizeColumns('appointments', columns);
  // A "Patient" column is recognized as `fullName`, but is complete alone if it holds ids.
  const hasPatientVisits = fullName && (startsAt ?? (date && time));
  if (hasPatientVisits || isComplete('appointments')) return 'appointments';
  if (isComplete('providers') && recognizeColumns('providers', columns).specialty) {
    return 'providers';
  }
  return isComplete('patients') ? 'patients' : undefined;
}

/** Returns the kind of file that `columns` suggest, unless it is `expectedKind`. */
export function findOtherKind(expectedKind: ImportKind, columns: string[]): ImportKind | undefined {
  const kind = detectKind(columns);
  return kind === expectedKind ? undefined : kind;
}
