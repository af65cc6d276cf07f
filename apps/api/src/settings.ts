import * as v from 'valibot';
import { StartupError } from './startup-error';

export const DatabaseUrlSchema = v.message(
  v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//), v.url()),
  'a URL such as postgres://ROLE:PASSWORD@HOST:5432/DATABASE',
);

export const PortSchema = v.message(
  v.pipe(v.string(), v.digits(), v.toNumber(), v.maxValue(65_535)),
  'a port number from 0 to 65535',
);

export const AppSecretSchema = v.message(
  v.pipe(v.string(), v.minLength(32)),
  'a random value of at least 32 characters',
);

export const PublicUrlSchema = v.message(
  v.pipe(v.string(), v.regex(/^https?:\/\/[^/?#]+\/?$/), v.url()),
  'the origin at which people reach this server, such as https://portal.example.org',
);

/** Reads one environment variable. The schema's message completes "Set NAME to". */
export function readSetting<Output>(
  name: string,
  schema: v.GenericSchema<unknown, Output>,
  defaultValue?: string,
): Output {
  const value = process.env[name];
  const result = v.safeParse(schema, value === undefined || value === '' ? defaultValue : value);
  if (!result.success) throw new StartupError(`Set ${name} to ${result.issues[0].message}.`);
  return result.output;
}

/** Reads every entry of `schema` like `readSetting`, and reports each bad one on its own line. */
export function parseSettings<Entries extends v.ObjectEntries>(
  schema: v.ObjectSchema<Entries, undefined>,
  environment: NodeJS.ProcessEnv,
) {
  const values = Object.keys(schema.entries).map(
    (name) => [name, environment[name] === '' ? undefined : environment[name]] as const,
  );
  const result = v.safeParse(schema, Object.fromEntries(values), { abortPipeEarly: true });
  if (result.success) return result.output;
  const lines = result.issues.map(
    (issue) => `Set ${v.getDotPath(issue) ?? ''} to ${issue.message}.`,
  );
  throw new StartupError(lines.join('\n'));
}

export function readPatientAppUrl(defaultPublicUrl?: string): string {
  return new URL('/app/', readSetting('PUBLIC_URL', PublicUrlSchema, defaultPublicUrl)).href;
}
