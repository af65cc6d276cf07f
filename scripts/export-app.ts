import { rename, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { execa } from 'execa';
import { glob } from 'tinyglobby';
import { compressAssets } from './compress-assets';
import { EXAMPLE_RELEASE_SETTINGS } from './example-release-settings';
import { EXPO_ENVIRONMENT } from './expo-environment';

const PHONE_PROJECT = { directory: 'apps/patient', settings: EXAMPLE_RELEASE_SETTINGS };
const PROJECTS = {
  ios: PHONE_PROJECT,
  android: PHONE_PROJECT,
  web: { directory: 'apps/patient-web', settings: {} },
};

/** Exports the patient app's production entry for `platform`. Returns the output directory. */
export async function exportApp(
  platform: keyof typeof PROJECTS,
  extraArguments: string[] = [],
): Promise<string> {
  const { directory, settings } = PROJECTS[platform];
  // Expo exports only into the project's own directory.
  const outputDirectory = resolve(directory, '.cache/bundles', platform);
  await execa(
    'expo',
    ['export', '--platform', platform, '--output-dir', outputDirectory, ...extraArguments],
    {
      cwd: directory,
      env: { ...EXPO_ENVIRONMENT, ...settings, NODE_ENV: 'production' },
      preferLocal: true,
    },
  );
  return outputDirectory;
}

/** Lists the scripts of a web export, or the Hermes bytecode of a phone export. */
export function listChunkPaths(exportDirectory: string): Promise<string[]> {
  return glob('**/*.{hbc,js}', { cwd: join(exportDirectory, '_expo/static/js'), absolute: true });
}

/** Replaces `outputDirectory` with the web app, in the form that the server sends. */
export async function buildWebApp(outputDirectory: string): Promise<void> {
  const exportDirectory = await exportApp('web');
  await compressAssets(exportDirectory);
  await rm(outputDirectory, { recursive: true, force: true });
  await rename(exportDirectory, outputDirectory);
}
