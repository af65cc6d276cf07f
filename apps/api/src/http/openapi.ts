import { STATUS_CODES } from 'node:http';
import * as domain from '@portal/domain';
import { PracticeSchema, ProblemSchema } from '@portal/domain';
import { toJsonSchemaDefs } from '@valibot/to-json-schema';
import type * as v from 'valibot';
import type { SocketRoute } from '../live/socket-route';
import { CONVERSION_CONFIG, listProperties } from './json-schema';
import { buildExampleBody } from './request-examples';
import type { Route } from './route';

type Operation = Omit<Route, 'execute'>;

const SECURITY_SCHEMES = {
  patient: {
    type: 'http',
    scheme: 'bearer',
    description: 'The `access_token` of POST /auth/login or POST /auth/signup.',
  },
  staff: {
    type: 'http',
    scheme: 'bearer',
    description: 'The `access_token` of POST /staff/auth/login, or a practice key.',
  },
};

// Enumerating `domain` itself, not a copy, would make knip count every export as used.
const DOMAIN_SCHEMA_NAMES = new Map<unknown, string>(
  Object.entries({ ...domain }).map(([name, value]) => [value, name.replace(/Schema$/, '')]),
);

/** `GET /appointments/{id}` becomes `getAppointmentsId`. */
function getOperationId({ method, path }: Operation): string {
  const words = path.match(/[a-z]+/gi) ?? [];
  const capitalized = words.map((word) => word.charAt(0).toUpperCase() + word.slice(1));
  return method.toLowerCase() + capitalized.join('');
}

function getTag({ path }: Operation): string {
  const [first = '', second = ''] = path.split('/').slice(1);
  return first === 'staff' ? `staff ${second}` : first;
}

/** Describes the routes with the same schemas that validate and serialize them. */
export function buildOpenApiDocument(routes: Route[], socketRoutes: SocketRoute[]) {
  const componentSchemas: Record<string, v.GenericSchema> = { Practice: PracticeSchema };

  function registerComponent(schema: v.GenericSchema, fallbackName: string) {
    const name = DOMAIN_SCHEMA_NAMES.get(schema) ?? fallbackName;
    componentSchemas[name] = schema;
    return { schema: { $ref: `#/components/schemas/${name}` } };
  }

  function describeRequestBody({ body, upload }: Operation, operationId: string) {
    if (!body && !upload) return undefined;
    return {
      required: listProperties(body ?? upload?.schema).some((property) => property.required),
      content: {
        'application/json': body && {
          ...registerComponent(body, `${operationId}Body`),
          example: buildExampleBody(body),
        },
        'multipart/form-data': upload && registerComponent(upload.schema, `${operationId}Upload`),
      },
    };
  }

  function describeOperation(operation: Operation) {
    const { summary, description, audience, response, status } = operation;
    const operationId = getOperationId(operation);
    const responseMediaType = operation.responseMediaType ?? 'application/json';
    return {
      operationId,
      summary,
      description,
      tags: [getTag(operation)],
      security: audience === 'public' ? [] : [{ [audience]: [] }],
      parameters: [
        ...listProperties(operation.params).map((property) => ({ in: 'path', ...property })),
        ...listProperties(operation.query).map((property) => ({ in: 'query', ...property })),
        ...listProperties(operation.headers).map((property) => ({ in: 'header', ...property })),
      ],
      requestBody: describeRequestBody(operation, operationId),
      responses: {
        [status]: {
          description: STATUS_CODES[status],
          content: response && {
            [responseMediaType]: registerComponent(response, `${operationId}Response`),
          },
        },
        default: { $ref: '#/components/responses/Problem' },
      },
    };
  }

  const paths: Record<string, Record<string, ReturnType<typeof describeOperation>>> = {};
  for (const operation of [...routes, ...socketRoutes]) {
    const pathItem = (paths[operation.path] ??= {});
    pathItem[operation.method.toLowerCase()] = describeOperation(operation);
  }
  const problemResponse = {
    description: 'An RFC 9457 problem with a stable `code`. `errors` names each invalid field.',
    content: { 'application/problem+json': registerComponent(ProblemSchema, 'Problem') },
  };

  return {
    openapi: '3.1.0',
    info: { title: 'Patient Appointment Messaging API', version: '1' },
    paths,
    components: {
      securitySchemes: SECURITY_SCHEMES,
      responses: { Problem: problemResponse },
      schemas: toJsonSchemaDefs(componentSchemas, {
        ...CONVERSION_CONFIG,
        overrideRef: ({ referenceId }) => `#/components/schemas/${referenceId}`,
      }),
    },
  };
}
