import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { OPENAPI_DOCUMENT } from '../support/operations';

const { components } = OPENAPI_DOCUMENT;

/** Returns a function that says how a response violates the OpenAPI document, if it does. */
export function createResponseValidator() {
  const ajv = addFormats(new Ajv({ keywords: ['components'] }));
  ajv.addSchema(JSON.parse(JSON.stringify({ components })), 'openapi');

  return function findViolation({ responses }, { status, headers, body }) {
    if (status >= 500) return `status ${status} is a server error`;
    const documented = status >= 400 ? components.responses.Problem : responses[status];
    if (!documented) return `status ${status} is undocumented`;
    if (!documented.content) return body === '' ? undefined : `status ${status} has a body`;

    const mediaType = headers['content-type']?.split(';')[0];
    const schema = documented.content[mediaType]?.schema;
    if (!schema) return `media type ${mediaType} is undocumented for status ${status}`;
    return ajv.validate(`openapi${schema.$ref}`, body) ? undefined : ajv.errorsText();
  };
}
