import * as v from 'valibot';
import { BATCH_SIZE, iterateWithoutBlocking } from '../../batches';
import { InvalidFileError } from '../../errors';
import { assertRowCount, MAX_ROW_COUNT } from '../row-reader';
import { EnvelopeSchema, type Resource, ResourceSchema } from './schemas';

/** An NDJSON line or a Bundle entry. A type that is never read has no `resource` and no `error`. */
export interface Entry {
  row: number;
  fullUrl?: string;
  resourceType?: string;
  resource?: Resource;
  contained?: Resource[];
  error?: string;
}

interface JsonItem {
  row: number;
  fullUrl?: string;
  json: unknown;
  /** The number of lines or entries of the whole file. */
  rowCount: number;
}

const JsonSchema = v.fallback(v.pipe(v.string(), v.trim(), v.parseJson()), undefined);

function parseEntry({ row, fullUrl, json }: JsonItem): Entry {
  const envelope = v.safeParse(EnvelopeSchema, json);
  if (!envelope.success) return { row, error: 'This is not a FHIR resource in valid JSON.' };
  const { resourceType } = envelope.output;
  const result = v.safeParse(ResourceSchema, json, { abortEarly: true });
  if (!result.success) {
    const path = v.getDotPath(result.issues[0]) ?? '';
    if (path === 'resourceType') return { row, resourceType };
    return { row, resourceType, error: `${resourceType}.${path} is missing or not valid FHIR R4.` };
  }
  const resource = result.output;
  // In a transaction Bundle, `fullUrl` is often a resource's only id.
  resource.id ??= fullUrl?.match(/^urn:uuid:(.+)/)?.[1];
  const contained = envelope.output.contained.flatMap((item) => {
    const parsed = v.safeParse(ResourceSchema, item);
    return parsed.success ? parsed.output : [];
  });
  return { row, fullUrl, resourceType, resource, contained };
}

function listBundleItems(json: unknown): JsonItem[] | undefined {
  const envelope = v.safeParse(EnvelopeSchema, json);
  if (!envelope.success || envelope.output.resourceType !== 'Bundle') return undefined;
  return envelope.output.entry.map(({ fullUrl, resource }, index, entries) => ({
    row: index + 1,
    rowCount: entries.length,
    fullUrl,
    json: resource,
  }));
}

function* parseLines(text: string): Generator<JsonItem> {
  const lines = text.split(/\r\n|\n|\r/, MAX_ROW_COUNT + 1);
  assertRowCount(lines.length);
  for (const [index, line] of lines.entries()) {
    if (line.trim() === '') continue;
    const json = v.parse(JsonSchema, line);
    for (const item of listBundleItems(json) ?? [{ json }]) {
      yield { ...item, row: index + 1, rowCount: lines.length };
    }
  }
}

function listJsonItems(text: string): Iterable<JsonItem> {
  const json = v.parse(JsonSchema, text);
  if (Array.isArray(json)) {
    assertRowCount(json.length);
    return json.map((item: unknown, index) => ({
      row: index + 1,
      rowCount: json.length,
      json: item,
    }));
  }
  if (json !== undefined) return listBundleItems(json) ?? [{ row: 1, rowCount: 1, json }];
  if (/^[ \t]*\{.*\}[ \t]*$/m.test(text)) return parseLines(text);
  throw new InvalidFileError('The file is not valid JSON, and may be cut short. Export it again.');
}

/** Reads one resource, a Bundle, an array of resources or NDJSON. */
export async function parseEntries(
  text: string,
  onProgress: (entryCount: number, fraction: number) => void,
): Promise<Entry[]> {
  const entries: Entry[] = [];
  for await (const item of iterateWithoutBlocking(listJsonItems(text))) {
    entries.push(parseEntry(item));
    assertRowCount(entries.length);
    if (entries.length % BATCH_SIZE === 0) onProgress(entries.length, item.row / item.rowCount);
  }
  return entries;
}
