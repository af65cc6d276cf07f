import { rm } from 'node:fs/promises';
import { basename } from 'node:path';
import { execa } from 'execa';
import { bundleServer } from '../../../scripts/bundle-server';

export const ADMIN_SCRIPT = 'apps/api/src/admin/main.ts';
export const DEV_SCRIPT = 'dev/main.ts';
export const DEV_API_SCRIPT = 'dev/api.ts';
export const TEST_REQUIREMENTS_SCRIPT = 'scripts/check-test-requirements.ts';

/** Starts a TypeScript entry point as a child process. The result resolves for any exit code. */
export function runScript(path, { args = [], env = {} } = {}) {
  return execa(process.execPath, ['--import', 'tsx', path, ...args], { env, reject: false });
}

/** The process id separates the bundles of concurrent Vitest workers. */
function getBundleDirectory(path) {
  return `apps/api/.cache/${path.replaceAll('/', '-')}-${process.pid}`;
}

/** For `beforeAll`. Returns the function that deletes the bundle. */
export async function bundleScript(path) {
  await bundleServer(getBundleDirectory(path), path);
  return () => rm(getBundleDirectory(path), { recursive: true });
}

/** Like `runScript`, but starts the output of `bundleScript`, which loads faster. */
export function runBundledScript(path, { args = [], env = {} } = {}) {
  const bundlePath = `${getBundleDirectory(path)}/${basename(path, '.ts')}.js`;
  return execa(process.execPath, [bundlePath, ...args], { env, reject: false });
}
