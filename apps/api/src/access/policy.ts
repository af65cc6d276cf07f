import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import type { Audience, Credential } from './credentials';

export type Caller = Credential & {
  now: Date;
  /** The route's method and path template, such as `GET /documents/{id}`. */
  operation: string;
};

/** Decides whether a caller may make a request, and with which scope. It throws to refuse. */
export interface AccessPolicy<Scope, Request = unknown> {
  audience: Audience;
  authorize: (db: Database, caller: Caller, request: Request) => Promise<Scope>;
}

type IdColumn = AnyPgColumn<{ data: string; notNull: true }>;

/** A table whose rows each belong to one chart. */
export type ChartItemTable = PgTable & { id: IdColumn; chartId: IdColumn; practiceId: IdColumn };

export interface ItemRequest {
  params: { id: string };
}

export const publicAccess: AccessPolicy<undefined> = {
  audience: 'public',
  authorize: () => Promise.resolve(undefined),
};

/** The same answer for an unknown item and for someone else's, so that ids cannot be probed. */
export function createNotFoundError(parameterName: string): ApiError {
  return new ApiError('not_found', `No accessible item has this ${parameterName}.`);
}
