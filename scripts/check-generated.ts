import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { execa } from 'execa';
import drizzleConfig from '../apps/api/drizzle.config';

const API_DIRECTORY = 'apps/api';
const OPENAPI_PATH = 'packages/api-client/openapi.json';
const CLIENT_TYPES_PATH = 'packages/api-client/src/schema.generated.ts';
const MIGRATIONS_PATH = 'apps/api/migrations';

const runTool = execa({ preferLocal: true, stdin: 'ignore', stripFinalNewline: false });

async function isOpenApiCurrent(): Promise<boolean> {
  const { stdout } = await runTool`tsx apps/api/scripts/print-openapi.ts`;
  return stdout === (await readFile(OPENAPI_PATH, 'utf8'));
}

async function areClientTypesCurrent(): Promise<boolean> {
  const { stdout } = await runTool`openapi-typescript ${OPENAPI_PATH} --default-non-nullable=false`;
  return stdout === (await readFile(CLIENT_TYPES_PATH, 'utf8'));
}

/** Generates into a temporary copy of the migrations, because drizzle-kit has no dry run. */
async function areMigrationsCurrent(): Promise<boolean> {
  const directory = await mkdtemp(join(tmpdir(), 'portal-migrations-'));
  try {
    await cp(MIGRATIONS_PATH, directory, { recursive: true });
    const configPath = join(directory, 'drizzle.config.json');
    // drizzle-kit accepts only a relative output path.
    const config = { ...drizzleConfig, out: relative(API_DIRECTORY, directory) };
    await writeFile(configPath, JSON.stringify(config));
    const { stdout } = await runTool('drizzle-kit', ['generate', '--config', configPath], {
      cwd: API_DIRECTORY,
    });
    // Its exit code is 0 after an error too, so only this message proves that nothing changed.
    return stdout.includes('No schema changes');
  } finally {
    await rm(directory, { recursive: true });
  }
}

const GENERATED_FILES = [
  { path: OPENAPI_PATH, isCurrent: isOpenApiCurrent, script: 'generate:openapi' },
  { path: CLIENT_TYPES_PATH, isCurrent: areClientTypesCurrent, script: 'generate:openapi' },
  { path: MIGRATIONS_PATH, isCurrent: areMigrationsCurrent, script: 'generate:migration' },
];

for (const { path, isCurrent, script } of GENERATED_FILES) {
  if (await isCurrent()) {
    process.stdout.write(`${path} is current.\n`);
  } else {
    process.stderr.write(`${path} is out of date: run "npm run ${script}".\n`);
    process.exitCode = 1;
  }
}
