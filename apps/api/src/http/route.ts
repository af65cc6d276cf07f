import { IdSchema } from '@portal/domain';
import * as v from 'valibot';
import type { Audience, Credential } from '../access/credentials';
import type { AccessPolicy } from '../access/policy';
import type { Services } from '../services';
import { parseInput } from './validation';

export const IdParamsSchema = v.object({ id: IdSchema });
export const PatientIdSchema = v.object({ patientId: IdSchema });
export const IdempotencyHeadersSchema = v.object({ 'idempotency-key': v.optional(IdSchema) });

export interface ClientInfo {
  clientAddress: string;
  userAgent: string;
}

export interface RequestParts<Params, Query, Headers, Body> {
  params: Params;
  query: Query;
  headers: Headers;
  body: Body;
}

/** A route takes a JSON body, an upload or either. The type of an undeclared one is unknown. */
type RequestBody<Json, Upload> = unknown extends Upload
  ? Json
  : unknown extends Json
    ? Upload
    : Json | Upload;

interface RouteDescription<Params, Query, Headers, Body, Upload, Result> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** In OpenAPI form, such as `/appointments/{id}`. */
  path: string;
  summary: string;
  description?: string;
  params?: v.GenericSchema<unknown, Params>;
  query?: v.GenericSchema<unknown, Query>;
  headers?: v.GenericSchema<unknown, Headers>;
  body?: v.GenericSchema<unknown, Body>;
  /** Replaces the server's limit on the size of a JSON body. */
  maxBodyBytes?: number;
  /** Accepts `multipart/form-data` with one file. The handler receives its fields as `body`. */
  upload?: {
    schema: v.GenericSchema<unknown, Upload>;
    maxFileBytes: number;
    /** Limits how many of these uploads are processed at once. */
    capacity?: 'imports';
  };
  /** A route without a response schema answers 204. */
  response?: v.GenericSchema<unknown, Result>;
  /** For a `response` of DownloadSchema: its bytes are sent as a download of this type. */
  responseMediaType?: string;
  status?: number;
}

interface RouteDefinition<
  Params,
  Query,
  Headers,
  Body,
  Upload,
  Result,
  Scope,
> extends RouteDescription<Params, Query, Headers, Body, Upload, Result> {
  access: AccessPolicy<
    Scope,
    NoInfer<RequestParts<Params, Query, Headers, RequestBody<Body, Upload>>>
  >;
  handle: (
    services: Services,
    request: NoInfer<
      RequestParts<Params, Query, Headers, RequestBody<Body, Upload>> &
        ClientInfo & { scope: Scope }
    >,
  ) => Promise<NoInfer<Result>>;
}

export interface RawRequest extends RequestParts<unknown, unknown, unknown, unknown>, ClientInfo {
  isUpload: boolean;
  credential: Credential;
}

export interface Route extends RouteDescription<
  unknown,
  unknown,
  unknown,
  unknown,
  unknown,
  unknown
> {
  audience: Audience;
  status: number;
  execute: (services: Services, request: RawRequest) => Promise<unknown>;
}

function parsePart<Output>(schema: v.GenericSchema<unknown, Output> | undefined, input: unknown) {
  // Without a schema, `Output` is inferred as unknown, so a handler cannot read the part.
  return (schema && parseInput(schema, input ?? {})) as Output;
}

/**
 * The only way to declare an HTTP route. It requires an access policy, and the handler runs only
 * after validation and authorization, with the scope that the policy produced.
 */
export function defineRoute<Params, Query, Headers, Body, Upload, Scope, Result = void>({
  access,
  handle,
  ...description
}: RouteDefinition<Params, Query, Headers, Body, Upload, Result, Scope>): Route {
  const operation = `${description.method} ${description.path}`;
  return {
    ...description,
    audience: access.audience,
    status: description.status ?? (description.response ? 200 : 204),
    async execute(services, raw) {
      const { credential, clientAddress, userAgent, isUpload } = raw;
      const bodySchema =
        isUpload || !description.body ? description.upload?.schema : description.body;
      const parts = {
        params: parsePart(description.params, raw.params),
        query: parsePart(description.query, raw.query),
        headers: parsePart(description.headers, raw.headers),
        // TypeScript cannot resolve a conditional type of type parameters.
        body: parsePart<unknown>(bodySchema, raw.body) as RequestBody<Body, Upload>,
      };
      const caller = { now: services.clock.now(), operation, ...credential };
      const scope = await access.authorize(services.db, caller, parts);
      return handle(services, { scope, clientAddress, userAgent, ...parts });
    },
  };
}
