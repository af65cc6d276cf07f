import { isValidPlainDate, parseWrittenDate } from '@portal/domain';
import type { nppesRecords } from '../../../db/schema/directory';
import { InvalidRowError } from '../../imports/errors';
import { UNKNOWN_SPECIALTY } from '../../imports/providers/plan-providers';
import { readSourceId, removeNumberFormatting } from '../../imports/readers/values/identifiers';
import { toNameCase } from '../../imports/readers/values/names';
import { formatSurname, formatTitle, splitCredentials } from '../letter-case';
import type { Taxonomy } from '../taxonomy';
import { HEADERS, TAXONOMY_SLOTS } from './columns';
import { readLocation } from './read-location';
import { type CellReader, requireText } from './row-parser';

export type NppesRecord = typeof nppesRecords.$inferInsert & { unknownTaxonomyCode?: string };

export interface RecordContext {
  taxonomy: Taxonomy;
  /** YYYY-MM-DD. It gives a two-digit year its century. */
  today: string;
}

const ENTITY_TYPES = { person: '1', organization: '2' };
const EARLIEST_DATE = '0001-01-01';

export function readNpi(getCell: CellReader): string {
  const npi = readSourceId({ label: HEADERS.npi, text: getCell(HEADERS.npi) }) ?? '';
  if (!/^\d{10}$/.test(npi)) throw new InvalidRowError(`${HEADERS.npi} is not 10 digits.`);
  return npi;
}

function readDate(getCell: CellReader, header: string, today: string): string {
  const text = getCell(header);
  if (text === '') return EARLIEST_DATE;
  // Nearly every row has this form, and `parseWrittenDate` is slow for millions of calls.
  const date = text.replace(/^(\d\d)\/(\d\d)\/(\d{4})$/, '$3-$1-$2');
  if (isValidPlainDate(date)) return date;
  const result = parseWrittenDate(text, { country: 'US', latestDate: today });
  if (result.status === 'valid') return result.date;
  throw new InvalidRowError(`${header} is not a date in the form MM/DD/YYYY.`);
}

function readStatus(getCell: CellReader, today: string) {
  const updateDate = readDate(getCell, HEADERS.updateDate, today);
  const deactivationDate = readDate(getCell, HEADERS.deactivationDate, today);
  const reactivationDate = readDate(getCell, HEADERS.reactivationDate, today);
  // The suffix orders the events of one day.
  const revisions = [`${updateDate}.1`, `${deactivationDate}.2`, `${reactivationDate}.3`];
  return {
    revision: revisions.reduce((latest, revision) => (revision > latest ? revision : latest)),
    isDeactivated: deactivationDate > reactivationDate,
  };
}

function readPersonName(getCell: CellReader): string {
  const firstName = getCell(HEADERS.firstName);
  const isInitial = /^.\.?$/.test(firstName);
  const nameParts = [
    toNameCase(firstName),
    isInitial ? toNameCase(getCell(HEADERS.middleName)) : '',
    formatSurname(requireText(HEADERS.lastName, getCell(HEADERS.lastName))),
    toNameCase(getCell(HEADERS.nameSuffix)),
  ];
  const credentials = splitCredentials(getCell(HEADERS.credentials));
  return requireText('The name', [nameParts.filter(Boolean).join(' '), ...credentials].join(', '));
}

function readSpecialty(getCell: CellReader, taxonomy: Taxonomy) {
  const filledSlots = TAXONOMY_SLOTS.filter(({ code }) => getCell(code) !== '');
  const slot =
    filledSlots.find(({ primarySwitch }) => /^y/i.test(getCell(primarySwitch))) ?? filledSlots[0];
  if (!slot) return { specialty: UNKNOWN_SPECIALTY };
  const code = requireText(slot.code, getCell(slot.code)).toUpperCase();
  const specialty = taxonomy.get(code);
  return specialty ? { specialty } : { specialty: UNKNOWN_SPECIALTY, unknownTaxonomyCode: code };
}

/** Throws InvalidRowError for a bad row. */
export function readRecord(
  npi: string,
  getCell: CellReader,
  { taxonomy, today }: RecordContext,
): NppesRecord {
  const { revision, isDeactivated } = readStatus(getCell, today);
  if (isDeactivated) return { npi, revision, kind: 'deactivated' };

  switch (removeNumberFormatting(getCell(HEADERS.entityType))) {
    case ENTITY_TYPES.person: {
      const name = readPersonName(getCell);
      const specialty = readSpecialty(getCell, taxonomy);
      return { npi, revision, kind: 'person', name, ...specialty, ...readLocation(getCell) };
    }
    case ENTITY_TYPES.organization: {
      const legalName = formatTitle(getCell(HEADERS.organizationName));
      const name = legalName === '' ? null : requireText(HEADERS.organizationName, legalName);
      return { npi, revision, kind: 'organization', name, ...readLocation(getCell) };
    }
    default:
      throw new InvalidRowError(
        `${HEADERS.entityType} is neither 1 (person) nor 2 (organization).`,
      );
  }
}
