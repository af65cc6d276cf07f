import { FHIR_REASON_ELEMENTS, type FhirReasonElement, type ImportKind } from '@portal/domain';
import { BATCH_SIZE, iterateWithoutBlocking } from '../../batches';
import { InvalidFileError, InvalidRowError } from '../../errors';
import type {
  ImportFile,
  ImportFileOptions,
  ImportRecord,
  ImportRow,
  Revision,
} from '../../records';
import { toProgress } from '../../report';
import { createFileContext, readRow } from '../row-reader';
import { readAppointment } from './appointment-record';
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
/** Of the reading stage. An entry can refer to a later one, so all are parsed first. */
const PARSING_SHARE = 0.5;

function assertResourceTypes(entries: Entry[], kind: ImportKind): void {
  const types = [...new Set(entries.flatMap(({ resourceType }) => resourceType ?? []))];
  if (entries.length === 0 || types.some((type) => RESOURCE_TYPES[kind].includes(type))) return;
  const content = types.slice(0, MAX_LISTED_TYPE_COUNT).join(', ') || 'no valid FHIR';
  throw new InvalidFileError(
    `The file holds ${content} resources. To import ${kind}, choose a FHIR R4 file with ${RESOURCE_TYPES[kind].join(' or ')} resources.`,
  );
}

function getReasonElement({ mapping }: ImportFileOptions): FhirReasonElement | undefined {
  const element = FHIR_REASON_ELEMENTS.find((name) => name === mapping.reason);
  if (element || !mapping.reason) return element;
  throw new InvalidFileError(`In a FHIR file, map reason to ${FHIR_REASON_ELEMENTS.join(' or ')}.`);
}

/** Ignores a `lastUpdated` after `now`, which would make every later version look outdated. */
function getRevision({ resource }: Entry, now: Date): Revision | undefined {
  if (!resource?.meta || new Date(resource.meta.lastUpdated) > now) return undefined;
  const { resourceType, id = '', meta } = resource;
  return { resource: `${resourceType}/${id}`, updatedAt: meta.lastUpdated };
}

function readResource(
  { resource, error }: Entry,
  context: FhirContext,
  reasonElement: FhirReasonElement | undefined,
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

async function* readRows(
  entries: Entry[],
  options: ImportFileOptions,
  reasonElement: FhirReasonElement | undefined,
): AsyncGenerator<ImportRow> {
  const fileContext = createFileContext(options);
  const index = await indexResources(entries);
  let readCount = 0;
  for await (const entry of iterateWithoutBlocking(entries)) {
    readCount += 1;
    if (readCount % BATCH_SIZE === 0) {
      const fraction = PARSING_SHARE + ((1 - PARSING_SHARE) * readCount) / entries.length;
      options.onProgress?.(toProgress('reading', entries.length, fraction));
    }
    const { row, resourceType, contained } = entry;
    const revision = getRevision(entry, options.now);
    yield readRow({ row, revision }, fileContext, (rowContext) => {
      if (resourceType && !RESOURCE_TYPES[options.kind].includes(resourceType)) return undefined;
      const context: FhirContext = {
        resolveReference: (reference) => resolveReference(reference, index, contained),
        ...rowContext,
      };
      return readResource(entry, context, reasonElement);
    });
  }
}

export async function openFhirFile(text: string, options: ImportFileOptions): Promise<ImportFile> {
  const reasonElement = getReasonElement(options);
  const entries = await parseEntries(text, (entryCount, fraction) =>
    options.onProgress?.(toProgress('reading', entryCount, PARSING_SHARE * fraction)),
  );
  assertResourceTypes(entries, options.kind);
  return {
    format: 'fhir',
    columns: [],
    mapping: reasonElement ? { reason: reasonElement } : {},
    rows: readRows(entries, options, reasonElement),
  };
}
