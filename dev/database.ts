import pg from 'pg';
import { runWithClient } from '../apps/api/src/db/connect-client';
import { findErrorCode } from '../apps/api/src/db/errors';
import { DatabaseUrlSchema, readSetting } from '../apps/api/src/settings';
import { StartupError } from '../apps/api/src/startup-error';

const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1:5432/patient_portal_dev';
const UNKNOWN_DATABASE_CODE = '3D000';
const PERMISSION_DENIED_CODE = '42501';

export function getDevelopmentDatabaseUrl(): string {
  return readSetting('DATABASE_URL', DatabaseUrlSchema, DEFAULT_DATABASE_URL);
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function runOnServer(databaseUrl: string, statement: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  await runWithClient(maintenanceUrl, (client) => client.query(statement));
}

export async function createEmptyDatabase(databaseUrl: string): Promise<void> {
  const name = getQuotedDatabaseName(databaseUrl);
  try {
    await runOnServer(databaseUrl, `create database ${name} encoding 'UTF8' template template0`);
  } catch (error) {
    if (findErrorCode(error) !== PERMISSION_DENIED_CODE) throw error;
    throw new StartupError(
      `The role in DATABASE_URL may not create database ${name}: give it CREATEDB, or name another role.`,
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnServer(
    databaseUrl,
    `drop database ${getQuotedDatabaseName(databaseUrl)} with (force)`,
  );
}

/** The schema `development` marks a database that was empty when development first used it. */
async function claimDatabase(client: pg.Client): Promise<void> {
  const marker = await client.query(`select from pg_namespace where nspname = 'development'`);
  if (marker.rowCount) return;

  const tables = await client.query(
    `select from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  if (tables.rowCount) {
    throw new StartupError(
      `Database "${client.database ?? ''}" has tables that development did not create: set DATABASE_URL to an empty or new database.`,
    );
  }
  await client.query('create schema if not exists development');
}

/** Creates the database if it is missing, and refuses one that could hold real data. */
export async function prepareDevelopmentDatabase(databaseUrl: string): Promise<void> {
  try {
    await runWithClient(databaseUrl, claimDatabase);
  } catch (error) {
    const isMissing =
      error instanceof Error && findErrorCode(error.cause) === UNKNOWN_DATABASE_CODE;
    if (!isMissing) throw error;
    await createEmptyDatabase(databaseUrl);
    await runWithClient(databaseUrl, claimDatabase);
  }
}
