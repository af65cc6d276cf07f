import type * as v from 'valibot';
import { listProperties } from './json-schema';

const BOOLEANS = new Map([
  ['true', true],
  ['1', true],
  ['false', false],
  ['0', false],
]);

function coerceValue(value: unknown, type: unknown): unknown {
  if (typeof value !== 'string') return value;
  if (value === '') return undefined;
  if (type === 'integer' || type === 'number') return Number(value);
  if (type === 'boolean') return BOOLEANS.get(value.toLowerCase()) ?? value;
  return value;
}

/** Converts query strings to the types that `querySchema` declares. An empty value is absent. */
export function createQueryCoercer(querySchema: v.GenericSchema | undefined) {
  const properties = listProperties(querySchema);
  return (query: Record<string, unknown>) =>
    Object.fromEntries(
      properties.map(({ name, schema }) => [name, coerceValue(query[name], schema.type)]),
    );
}
