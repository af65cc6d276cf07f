import fc from 'fast-check';
import { listChildFields, replaceValue, REQUEST_PARTS } from '../http/field-mutations';
import { buildForm } from '../support/documents';
import { resolveSchema } from '../support/operations';
import { brokenValueArbitrary, createValidValueArbitrary } from './value-arbitraries';

const MEDIA_TYPES = [
  'application/json',
  'application/json; charset=utf-16',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
  'text/plain',
  ';',
];

function listBodyFields(schema, path) {
  const childFields = listChildFields(resolveSchema(schema)).flatMap(([key, child]) =>
    listBodyFields(child, [...path, key]),
  );
  return [{ path, schema }, ...childFields];
}

/** Each edit gives one field a valid or a broken value. */
function createEditsArbitrary(parameters, bodySchema, knownIds) {
  const fields = [
    ...parameters.map(({ name, schema, in: location }) => ({
      path: [REQUEST_PARTS[location], name],
      schema,
    })),
    ...(bodySchema ? listBodyFields(bodySchema, ['body']) : []),
    { path: ['query', 'undeclared'], schema: { type: 'string' } },
  ];
  const edits = fields.map(({ path, schema }) => {
    const validValue = createValidValueArbitrary(schema, String(path.at(-1)), knownIds);
    const value = fc.oneof({ weight: 2, arbitrary: validValue }, brokenValueArbitrary);
    return fc.record({ path: fc.constant(path), value });
  });
  const edit = fc.oneof(...edits);
  return fc.oneof(
    { weight: 2, arbitrary: fc.tuple(edit) },
    fc.array(edit, { minLength: 2, maxLength: 4 }),
  );
}

/** A variant describes how a request differs from a valid one of `operation`. */
export function createVariantArbitrary({ parameters, bodySchema, uploadSchema }, knownIds) {
  const edits = createEditsArbitrary(parameters, bodySchema, knownIds);
  const rawBody = fc.record({
    mediaType: fc.constantFrom(...MEDIA_TYPES),
    content: fc.oneof(fc.json(), fc.uint8Array()),
  });
  const variants = [
    { weight: 16, arbitrary: fc.record({ edits }) },
    { weight: 2, arbitrary: fc.constant({ edits: [] }) },
    fc.record({ edits, callerName: fc.constantFrom('account', 'manager', 'key', 'invalidToken') }),
    fc.record({ edits, rawBody }),
  ];
  if (uploadSchema) {
    const upload = fc.record({
      edits: createEditsArbitrary(parameters, uploadSchema, knownIds),
      uploadFields: createValidValueArbitrary(uploadSchema, 'body', knownIds),
    });
    const fileInsertion = fc.record({
      offset: fc.nat(),
      content: fc.oneof(brokenValueArbitrary.map(encodeValue), fc.uint8Array()),
    });
    variants.push(
      { weight: 12, arbitrary: upload },
      { weight: 12, arbitrary: fc.record({ edits: fc.constant([]), fileInsertion }) },
    );
  }
  return fc.oneof(...variants);
}

function encodeValue(value) {
  if (value instanceof Blob) return value;
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

function encodeFields(fields) {
  const entries = Object.entries(fields ?? {}).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries.map(([name, value]) => [name, encodeValue(value)]));
}

/** URL parsing removes the segments `.` and `..`, which would select another operation. */
function encodePathParameters(params) {
  const entries = Object.entries(encodeFields(params));
  return Object.fromEntries(entries.map(([name, text]) => [name, text.replace(/^\.\.?$/, '...')]));
}

function insertIntoFile(file, { offset, content }) {
  const index = offset % file.size;
  return new Blob([file.slice(0, index), content, file.slice(index)]);
}

/** Returns the fields of a multipart body, or undefined if the request is no upload. */
function findFormFields(validBody, { uploadFields, fileInsertion }) {
  if (uploadFields) return { ...uploadFields, patientId: validBody?.patientId };
  if (!(validBody instanceof FormData)) return undefined;
  const fields = Object.fromEntries(validBody);
  return fileInsertion ? { ...fields, file: insertIntoFile(fields.file, fileInsertion) } : fields;
}

export function applyVariant(validRequest, variant) {
  const { edits, rawBody } = variant;
  const formFields = findFormFields(validRequest.body, variant);
  let request = { ...validRequest, body: formFields ?? validRequest.body };
  // Deepest first, because an edit of a parent may leave no object to hold its child.
  for (const { path, value } of edits.toSorted(
    (first, second) => second.path.length - first.path.length,
  )) {
    request = replaceValue(request, path, value);
  }

  const headers = encodeFields(request.headers);
  const parts = {
    params: encodePathParameters(request.params),
    query: encodeFields(request.query),
    headers,
  };
  const addBody = (mediaType, body) => ({
    ...parts,
    headers: { ...headers, 'content-type': mediaType },
    body,
  });
  if (rawBody) return addBody(rawBody.mediaType, Buffer.from(rawBody.content));
  if (formFields) return { ...parts, body: buildForm(encodeFields(request.body)) };
  return request.body === undefined
    ? parts
    : addBody('application/json', JSON.stringify(request.body));
}
