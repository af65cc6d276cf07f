import { randomUUID } from 'node:crypto';
import { StringDecoder } from 'node:string_decoder';
import type { Resource } from '@medplum/fhirtypes';
import { DATA_EXPORT_TERMINATOR } from '@portal/domain';

export type Identified<Type extends Resource> = Type & { id: string };

/** Bytes that are streamed, as base64, in place of the string `placeholder` in a resource. */
interface StreamedData {
  placeholder: string;
  chunks: AsyncIterable<Uint8Array>;
}

export interface ExportEntry {
  resource: Identified<Resource>;
  streamedData?: StreamedData;
}

export function createStreamedData(chunks: AsyncIterable<Uint8Array>): StreamedData {
  // Random, so that no user's text can contain it.
  return { placeholder: randomUUID(), chunks };
}

/** FHIR's JSON format forbids empty strings, arrays and objects. */
function omitEmptyValues(value: unknown): unknown {
  if (value === '' || value === null) return undefined;
  if (typeof value !== 'object') return value;
  const entries = Object.entries(value)
    .map(([key, child]) => [key, omitEmptyValues(child)] as const)
    .filter(([, child]) => child !== undefined);
  if (entries.length === 0) return undefined;
  return Array.isArray(value) ? entries.map(([, child]) => child) : Object.fromEntries(entries);
}

async function* serializeEntry(
  { resource, streamedData }: ExportEntry,
  baseUrl: string,
): AsyncGenerator<string> {
  const fullUrl = `${baseUrl}/${resource.resourceType}/${resource.id}`;
  const json = JSON.stringify(omitEmptyValues({ fullUrl, resource }));
  if (!streamedData) {
    yield json;
    return;
  }
  const { placeholder, chunks } = streamedData;
  const placeholderIndex = json.indexOf(placeholder);
  const base64Encoder = new StringDecoder('base64');
  yield json.slice(0, placeholderIndex);
  for await (const chunk of chunks) yield base64Encoder.write(chunk);
  yield base64Encoder.end() + json.slice(placeholderIndex + placeholder.length);
}

/** Yields the JSON of a collection Bundle, holding one entry or one chunk of a file at a time. */
export async function* serializeBundle(
  entries: AsyncIterable<ExportEntry>,
  { baseUrl, timestamp }: { baseUrl: string; timestamp: Date },
): AsyncGenerator<string> {
  yield `{"resourceType":"Bundle","type":"collection","timestamp":"${timestamp.toISOString()}","entry":[`;
  let isFirstEntry = true;
  for await (const entry of entries) {
    if (!isFirstEntry) yield ',';
    isFirstEntry = false;
    yield* serializeEntry(entry, baseUrl);
  }
  yield `]}${DATA_EXPORT_TERMINATOR}`;
}
