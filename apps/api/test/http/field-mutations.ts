import { resolveSchema } from '../support/operations';

export const REQUEST_PARTS = { path: 'params', query: 'query', header: 'headers' };
/** A text field without `maxLength` must still refuse this many characters. */
const UNDECLARED_MAX_LENGTH = 10_000;

function listInvalidTexts({ maxLength = UNDECLARED_MAX_LENGTH, description = '' }, isRequired) {
  return {
    'a NUL character': 'before\0after',
    'over-long text': 'x'.repeat(maxLength + 1),
    ...(isRequired && { 'blank text': '   ' }),
    ...(description.includes('YYYY-MM-DD') && { 'an impossible date': '2027-02-31' }),
    ...(description.includes('ISO 8601') && {
      'an impossible date': '2027-02-31T09:00:00Z',
      'a time without an offset': '2027-03-01T09:00:00',
    }),
  };
}

function listInvalidNumbers({ type, minimum, maximum }) {
  return {
    text: 'many',
    ...(type === 'integer' && { 'a fraction': 1.5, 'an overflow': 1e30 }),
    ...(minimum !== undefined && { 'less than the minimum': minimum - 1 }),
    ...(maximum !== undefined && { 'more than the maximum': maximum + 1 }),
  };
}

/** Returns the values that `schema` must refuse, by description. */
function listInvalidValues(schema, isRequired) {
  if (schema.type === 'string') return listInvalidTexts(schema, isRequired);
  if (schema.type === 'integer' || schema.type === 'number') return listInvalidNumbers(schema);
  return { text: 'maybe' };
}

/** Forges a cursor of each layout that the lists use. */
function listInvalidCursors() {
  const positions = [['\0'], ['\0', 'id'], ['2027-02-01T09:00:00Z', '\0'], [1e30], [null], {}];
  const jsonTexts = positions.map((position) => JSON.stringify(position));
  return Object.fromEntries(
    jsonTexts.map((json) => [json, Buffer.from(json).toString('base64url')]),
  );
}

function toMutations(part, path, invalidValues) {
  return Object.entries(invalidValues).map(([description, value]) => ({
    path: [part, ...path],
    field: path.join('.'),
    description,
    value,
  }));
}

export function listChildFields(schema) {
  if (schema.type === 'array') return [[0, schema.items, true]];
  return Object.entries(schema.properties ?? {}).map(([name, child]) => [
    name,
    child,
    schema.required.includes(name),
  ]);
}

function listBodyMutations(parentSchema, parentPath) {
  return listChildFields(parentSchema).flatMap(([key, child, isRequired]) => {
    const schema = resolveSchema(child);
    const path = [...parentPath, key];
    const invalidValues = {
      ...listInvalidValues(schema, isRequired),
      ...(isRequired && { null: null, 'no value': undefined }),
      ...(schema.type === 'string' && {
        'a number': 42,
        'an object': {},
        'an unpaired surrogate': 'before\uD83D',
      }),
    };
    return [...toMutations('body', path, invalidValues), ...listBodyMutations(schema, path)];
  });
}

/** Lists every way to make one field of the operation's request invalid. */
export function listMutations({ parameters, bodySchema }) {
  const parameterMutations = parameters.flatMap((parameter) =>
    toMutations(REQUEST_PARTS[parameter.in], [parameter.name], {
      ...listInvalidValues(resolveSchema(parameter.schema), parameter.required),
      ...(parameter.name === 'cursor' && listInvalidCursors()),
    }),
  );
  const bodyMutations = bodySchema ? listBodyMutations(resolveSchema(bodySchema), []) : [];
  // A password is not trimmed, so spaces are a valid guess.
  return [...parameterMutations, ...bodyMutations].filter(
    ({ field, description }) => !(/password/i.test(field) && description === 'blank text'),
  );
}

/** Returns a copy of `target` with `value` at `path`, and creates missing parents. */
export function replaceValue(target, [key, ...restPath], value) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [...(target ?? [])] : { ...target };
  copy[key] = replaceValue(copy[key], restPath, value);
  return copy;
}
