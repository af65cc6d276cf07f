import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_IMPORT_BYTES } from '@portal/domain';
import { beforeAll, expect, onTestFinished } from 'vitest';
import { test } from '../../apps/api/test/support/fixtures';
import { ADMIN_SCRIPT, bundleScript, runBundledScript } from './support/scripts';

const ROSTER = 'First name,Last name,Geboren\nAda,Byrne,1980-01-02\nBen,Cole,1980-02-31\n';

async function runImportCommand({ api, practiceId }, content, ...flags) {
  const directory = await mkdtemp(join(tmpdir(), 'portal-import-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'roster.csv');
  await writeFile(path, content);
  return runBundledScript(ADMIN_SCRIPT, {
    args: [
      'import',
      'patients',
      path,
      '--practice',
      practiceId,
      '--map',
      'dateOfBirth=Geboren',
      ...flags,
    ],
    env: { DATABASE_URL: api.databaseUrl },
  });
}

beforeAll(() => bundleScript(ADMIN_SCRIPT));

test('import --json prints only the result', async ({ clinic }) => {
  const { stdout, stderr } = await runImportCommand(clinic, ROSTER, '--json');

  expect(stderr).toBe('');
  expect(JSON.parse(stdout)).toEqual({
    created: 1,
    updated: 0,
    unchanged: 0,
    skipped: 0,
    rejected: [{ row: 3, reason: expect.stringContaining('Geboren') }],
  });
});

test('import --dry-run prints the counts and adds nobody', async ({ clinic }) => {
  const { stdout } = await runImportCommand(clinic, ROSTER, '--dry-run');

  expect(stdout).toMatch(/^created: 1\n.*rejected: 1\n {2}3: /s);
  expect((await clinic.staff.get('/staff/patients')).items).toEqual([]);
});

test('import refuses a file past the size limit', async ({ clinic }) => {
  const result = await runImportCommand(clinic, Buffer.alloc(MAX_IMPORT_BYTES + 1));

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('larger than 64 MB'),
  });
});
