import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { EXPO_ENVIRONMENT } from '../../dev/expo-environment';

const runFile = promisify(execFile);

/** Exports the browser dev entry once per run. Workers find it through PATIENT_APP_DIRECTORY. */
export default async function buildWebApps() {
  // Expo exports only into the project's own directory.
  const outputDirectory = path.resolve(`dev/browser/dist/${process.pid}`);
  await runFile('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: 'dev/browser',
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
  process.env.PATIENT_APP_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
