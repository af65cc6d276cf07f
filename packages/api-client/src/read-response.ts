import { type Page, ProblemSchema } from '@portal/domain';
import * as v from 'valibot';
import { hasProblemCode, ProblemError, UnreachableError } from './errors';

interface FetchResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/** Returns the unparsed data, or throws a ProblemError or an UnreachableError. */
export async function assertSuccess<Data>(
  request: Promise<FetchResult<Data>>,
): Promise<Data | undefined> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    if (cause instanceof ProblemError) throw cause;
    throw new UnreachableError('The request received no complete response', { cause });
  });
  if (response.ok) return data;
  if (v.is(ProblemSchema, error)) throw new ProblemError(error);
  throw new UnreachableError(`A response with status ${response.status} is not an API problem`);
}

/** Parses a response once, at the edge. Code behind it trusts the types. */
export async function readResponse<Output>(
  schema: v.GenericSchema<unknown, Output>,
  request: Promise<FetchResult<NoInfer<Output>>>,
): Promise<Output> {
  const result = v.safeParse(schema, await assertSuccess(request));
  if (result.success) return result.output;
  const path = v.getDotPath(result.issues[0]) ?? 'its root';
  throw new UnreachableError(`The response does not match its schema at ${path}`);
}

/** Returns null when the API answers `not_found`. */
export async function readOptionalResponse<Output>(
  schema: v.GenericSchema<unknown, Output>,
  request: Promise<FetchResult<NoInfer<Output>>>,
): Promise<Output | null> {
  try {
    return await readResponse(schema, request);
  } catch (error) {
    if (hasProblemCode(error, 'not_found')) return null;
    throw error;
  }
}

/** For lists that are short by nature, such as an account's patients. */
export async function readAllPages<Item>(
  readPage: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await readPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return items;
}
