import fc from 'fast-check';
import { resolveSchema } from '../support/operations';

const EDGE_CASE_TEXTS = [
  ...['', ' ', '\0', '\uD83D', '\u200B', '\u202E', '\r\n', 'İß\uFDFA', '😷'.repeat(300)],
  ...["'; --", '%_\\', '<b>', '=1+1', '$1', '{a,b}', '__proto__', 'constructor', 'null'],
  ...['0000-01-01', '0001-01-01', '9999-12-31', '2027-02-29', 'infinity'],
  ...['0000-01-01T00:00:00Z', '0001-01-01T00:00:00+14:00', '2027-02-01T24:00:00Z'],
  ...['9999-12-31T23:59:59Z', '9999-12-31T23:59:59-12:00', '2027-06-30T23:59:60Z'],
  'x'.repeat(5000),
];
const EDGE_CASE_NUMBERS = [-1, 0, 0.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308];

/** Fields whose rule JSON Schema cannot express, by the end of their name. */
const SAMPLES_BY_FIELD_SUFFIX = {
  phone: ['212-555-0142', '+44 20 7946 0958', '(212) 555-0142 x7'],
  postalcode: ['12207', '12207-1234'],
  timezone: ['America/New_York', 'Pacific/Kiritimati', 'Asia/Kathmandu', 'UTC', 'us/eastern'],
  country: ['US', 'CA', 'GB', 'AQ'],
  bin: ['004821', '0048 2100'],
};

const dateArbitrary = fc.oneof(
  fc.date({ min: new Date('2027-01-31'), max: new Date('2027-03-31'), noInvalidDate: true }),
  fc.date({ min: new Date('1900-01-01'), max: new Date('2100-01-01'), noInvalidDate: true }),
  fc.date({ min: new Date('0000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true }),
);
const instantArbitrary = dateArbitrary.map((date) => date.toISOString());
const edgeCaseArbitrary = fc.constantFrom(...EDGE_CASE_TEXTS, ...EDGE_CASE_NUMBERS);
const cursorArbitrary = fc
  .array(fc.oneof(instantArbitrary, fc.maxSafeInteger(), edgeCaseArbitrary), { maxLength: 3 })
  .map((position) => Buffer.from(JSON.stringify(position)).toString('base64url'));

/** Values that ignore the schema. `undefined` omits the field. */
export const brokenValueArbitrary = fc.oneof(
  { weight: 3, arbitrary: edgeCaseArbitrary },
  fc.constantFrom(undefined, null),
  fc.jsonValue({ maxDepth: 3 }),
);

function createStringArbitrary(schema, name, knownIds) {
  const { description = '', format, pattern, minLength = 1, maxLength = 100 } = schema;
  const [, samples] =
    Object.entries(SAMPLES_BY_FIELD_SUFFIX).find(([suffix]) =>
      name.toLowerCase().endsWith(suffix),
    ) ?? [];
  if (samples) return fc.constantFrom(...samples);
  if (format === 'binary') return fc.uint8Array().map((bytes) => new Blob(['%PDF-1.7', bytes]));
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  if (description.includes('ISO 8601')) return instantArbitrary;
  if (description.includes('YYYY-MM-DD'))
    return instantArbitrary.map((instant) => instant.slice(0, 10));
  if (name === 'cursor') return cursorArbitrary;
  if (name === 'url') return fc.webUrl({ validSchemes: ['https'], withQueryParameters: true });
  if (/email$/i.test(name)) return fc.emailAddress();
  if (/^id$|Id$/.test(name)) return fc.constantFrom(...knownIds);
  return fc.oneof(
    fc.string({ minLength, maxLength }),
    fc.string({ unit: 'binary', minLength, maxLength, size: 'max' }),
  );
}

/** Values that satisfy `fieldSchema`. An id field takes one of `knownIds`. */
export function createValidValueArbitrary(fieldSchema, name, knownIds) {
  const schema = resolveSchema(fieldSchema);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ('const' in schema) return fc.constant(schema.const);
  switch (schema.type) {
    case 'string':
      return createStringArbitrary(schema, name, knownIds);
    case 'integer':
    case 'number':
      return fc.integer({ min: schema.minimum, max: schema.maximum });
    case 'boolean':
      return fc.boolean();
    case 'array':
      return fc.array(createValidValueArbitrary(schema.items, name, knownIds), {
        maxLength: schema.maxItems,
      });
    case 'object': {
      const entries = Object.entries(schema.properties).map(([key, child]) => [
        key,
        createValidValueArbitrary(child, key, knownIds),
      ]);
      return fc.record(Object.fromEntries(entries), {
        requiredKeys: schema.required,
        noNullPrototype: true,
      });
    }
    default:
      throw new Error(`No arbitrary for field "${name}" with schema ${JSON.stringify(schema)}`);
  }
}
