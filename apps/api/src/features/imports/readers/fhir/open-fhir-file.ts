import type { ImportKind } from '@portal/domain';
import type { ImportFile, ImportFileOptions, ImportRecord, ImportRow } from '../../records';
import { buildRow } from '../build-row';
import { InvalidFileError, InvalidRowError } from '../errors';
import { iterateWithoutBlocking } from '../row-limits';
import { DateReader } from '../values/date-reader';
import { readAppointment, REASON_ELEMENTS, type ReasonElement } from './appointment-record';
import { readCoverage } from './coverage-record';
import { type Entry, parseEntries } from './parse-entries';
import { readPatient } from './patient-records';
import { readPractitioner, readPractitionerRole } from './provider-records';
import { type FhirContext, indexResources, resolveReference } from './references';

const RESOURCE_TYPES: Record<ImportKind, string[]> = {
  patients: ['Patient', 'Coverage'],
  providers: ['Practitioner', 'PractitionerRole'],
  appointments: ['Appointment'],
};
const MAX_LISTED_TYPE_COUNT = 5;

function assertResourceTypes(entries: Entry[], kind: ImportKind): void {
  const types = [...new Set(entries.flatMap(({ resourceType }) => resourceType ?? []))];
  if (entries.length === 0 || types.some((type) => RESOURCE_TYPES[kind].includes(type))) return;
  const content = types.slice(0, MAX_LISTED_TYPE_COUNT).join(', ') || 'no valid FHIR';
  throw new InvalidFileError(
    `The file holds ${content} resources. To import ${kind}, choose a FHIR R4 file with ${RESOURCE_TYPES[kind].join(' or ')} resources.`,
  );
}

function getReasonElement({ mapping }: ImportFileOptions): ReasonElement | undefined {
  const element = REASON_ELEMENTS.find((name) => name === mapping.reason);
  if (element || !mapping.reason) return element;
  throw new InvalidFileError(`In a FHIR file, map reason to ${REASON_ELEMENTS.join(' or ')}.`);
}

function readResource(
  { resource, error }: Entry,
  context: FhirContext,
  reasonElement: ReasonElement | undefined,
): ImportRecord | undefined {
  switch (resource?.resourceType) {
    case 'Patient':
      return readPatient(resource, context);
    case 'Coverage':
      return readCoverage(resource, context);
    case 'Practitioner':
      return readPractitioner(resource, context);
    case 'PractitionerRole':
      return readPractitionerRole(resource, context);
    case 'Appointment':
      return readAppointment(resource, context, reasonElement);
    default:
      throw new InvalidRowError(error);
  }
}

async function* readRecords(
  entries: Entry[],
  { kind, practice, now }: ImportFileOptions,
  reasonElement: ReasonElement | undefined,
): AsyncGenerator<ImportRow> {
  const dates = new DateReader(practice, now);
  const index = await indexResources(entries);
  for await (const entry of iterateWithoutBlocking(entries)) {
    yield buildRow({ row: entry.row }, (warnings) => {
      if (entry.resourceType && !RESOURCE_TYPES[kind].includes(entry.resourceType))
        return undefined;
      const context: FhirContext = {
        country: practice.country,
        dates,
        warnings,
        resolveReference: (reference) => resolveReference(reference, index, entry.contained),
      };
      return readResource(entry, context, reasonElement);
    });
  }
}

export async function openFhirFile(text: string, options: ImportFileOptions): Promise<ImportFile> {
  const reasonElement = getReasonElement(options);
  const entries = await parseEntries(text);
  assertResourceTypes(entries, options.kind);
  return {
    format: 'fhir',
    columns: [],
    mapping: reasonElement ? { reason: reasonElement } : {},
    rows: readRecords(entries, options, reasonElement),
  };
}
