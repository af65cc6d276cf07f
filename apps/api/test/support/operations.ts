import { buildOpenApiDocument } from '../../src/http/openapi';
import { routes, socketRoutes } from '../../src/routes';

export const OPENAPI_DOCUMENT = buildOpenApiDocument(routes, socketRoutes);

/** Follows a `$ref`, and selects the non-null branch of a nullable schema. */
export function resolveSchema(schema) {
  if (schema.$ref)
    return resolveSchema(OPENAPI_DOCUMENT.components.schemas[schema.$ref.split('/').at(-1)]);
  if (schema.anyOf) return resolveSchema(schema.anyOf.find((branch) => branch.type !== 'null'));
  return schema;
}

/** Every operation of the OpenAPI document. */
export const OPERATIONS = Object.entries(OPENAPI_DOCUMENT.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, { security, parameters, requestBody, responses }]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method: method.toUpperCase(),
    path,
    parameters,
    audience: security.flatMap(Object.keys)[0] ?? 'public',
    bodySchema: requestBody?.content['application/json']?.schema,
    uploadSchema: requestBody?.content['multipart/form-data']?.schema,
    responses,
    isBodyRequired: requestBody?.required ?? false,
    successStatus: Number(Object.keys(responses)[0]),
  })),
);

export function buildUrl(operation, { params, query }) {
  const path = operation.path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(params[name]));
  return query ? `${path}?${new URLSearchParams(query)}` : path;
}

/** `request` has the optional parts `params`, `query`, `headers` and `body`. */
export function sendOperation(client, operation, request) {
  return client.send(operation.method, buildUrl(operation, request), request.body, request.headers);
}
