import pg from 'pg';
import { StartupError } from '../startup-error';
import { createClientConfig } from './database';
import { findErrorCode } from './errors';

const UNREACHABLE_CODES = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'ENOENT', 'ETIMEDOUT'];
const LOGIN_REFUSED_CODES = ['28000', '28P01'];
const UNKNOWN_DATABASE_CODE = '3D000';

function findAdvice(error: unknown, client: pg.Client): string | undefined {
  const { host, port, user = '', database = '' } = client;
  const code = findErrorCode(error) ?? '';
  // pg gives no code to a connection timeout or to a missing password.
  const message = error instanceof Error ? error.message : '';

  if (UNREACHABLE_CODES.includes(code) || message === 'timeout expired') {
    return `No PostgreSQL server answers at ${host}:${port}: start it, or set DATABASE_URL to a running one.`;
  }
  if (LOGIN_REFUSED_CODES.includes(code) || message.startsWith('SASL')) {
    return `PostgreSQL refused the login of role "${user}": set DATABASE_URL to postgres://ROLE:PASSWORD@${host}:${port}/${database}.`;
  }
  if (code === UNKNOWN_DATABASE_CODE) {
    return `Database "${database}" does not exist: create it, or set DATABASE_URL to one that does.`;
  }
  return undefined;
}

/** Runs `callback` on a connection of its own. A failure to connect says how to fix it. */
export async function runWithClient<Result>(
  databaseUrl: string,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(createClientConfig(databaseUrl));
  try {
    await client.connect().catch((error: unknown) => {
      const advice = findAdvice(error, client);
      throw advice ? new StartupError(advice, { cause: error }) : error;
    });
    return await callback(client);
  } finally {
    await client.end();
  }
}
