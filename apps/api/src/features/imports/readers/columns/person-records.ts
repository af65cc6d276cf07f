import { InvalidRowError } from '../../errors';
import type { PatientRecord, ProviderRecord } from '../../records';
import type { RowContext } from '../row-reader';
import type { DateReader } from '../values/date-reader';
import {
  readNpi,
  readRecordNumber,
  readSourceId,
  removeNumberFormatting,
} from '../values/identifiers';
import { readPersonName, readProviderName, readSpecialty } from '../values/names';
import { type FieldValues, type SourceValue, toKeyword } from '../values/text';

function parseFlag(text: string): boolean | undefined {
  const keyword = toKeyword(removeNumberFormatting(text));
  if (/^(y|yes|t|true|1|x)$/.test(keyword)) return true;
  return /^(n|no|f|false|0)$/.test(keyword) ? false : undefined;
}

/** Reads a flag, a date of death or a patient status. */
function readDeceased({ label, text }: SourceValue, dates: DateReader): boolean | undefined {
  if (/^(deceased|dead|died)\b/i.test(text)) return true;
  if (/^(alive|living|active)$/i.test(text)) return false;
  // A status column has codes of its own, in which 1 or Y does not mean deceased.
  if (/status/i.test(label)) return undefined;
  if (text === '') return false;
  if (dates.isDate(text) || /^expired$/i.test(text)) return true;
  const flag = parseFlag(text);
  if (flag === undefined) throw new InvalidRowError(`${label} must be Yes, No or a date of death.`);
  return flag;
}

function readActive({ label, text }: SourceValue): boolean | undefined {
  if (text === '') return undefined;
  if (/^(a|active|current|enabled)$/i.test(text)) return true;
  if (/^(i|inactive|retired|terminated|disabled|deactivated)$/i.test(text)) return false;
  const flag = parseFlag(text);
  if (flag === undefined) throw new InvalidRowError(`${label} must be Active or Inactive.`);
  return flag;
}

export function readPatient(
  values: FieldValues,
  { dates, readDemographics, warnings }: RowContext,
): PatientRecord {
  return {
    type: 'patient',
    recordNumber: readRecordNumber(values.recordNumber),
    sourceId: readSourceId(values.sourceId),
    ...readPersonName(values),
    dateOfBirth: dates.readBirthDate(values.dateOfBirth),
    deceased: values.deceased && readDeceased(values.deceased, dates),
    demographics: readDemographics(values, warnings),
  };
}

function joinNameColumns({ firstName, lastName }: FieldValues): SourceValue | undefined {
  if (!firstName?.text || !lastName?.text) return undefined;
  return { label: lastName.label, text: `${firstName.text} ${lastName.text}` };
}

export function readProvider(values: FieldValues, { warnings }: RowContext): ProviderRecord {
  const name = readProviderName(values.name) ?? readProviderName(joinNameColumns(values));
  if (!name) throw new InvalidRowError("The provider's name is missing.");
  return {
    type: 'provider',
    sourceId: readSourceId(values.sourceId),
    npi: readNpi(values.npi, warnings),
    name,
    specialty: readSpecialty(values.specialty),
    active: values.active && readActive(values.active),
  };
}
