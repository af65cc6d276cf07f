import { execa } from 'execa';

export const ADMIN_SCRIPT = 'apps/api/src/admin/main.ts';
export const DEV_SCRIPT = 'dev/main.ts';
export const DEV_API_SCRIPT = 'dev/api.ts';
export const TEST_REQUIREMENTS_SCRIPT = 'scripts/check-test-requirements.ts';

/** Starts a TypeScript entry point as a child process. The result resolves for any exit code. */
export function runScript(path, { args = [], env = {} } = {}) {
  return execa(process.execPath, ['--import', 'tsx', path, ...args], { env, reject: false });
}
