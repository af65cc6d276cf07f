import { mkdir, rename, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { execa } from 'execa';
import { bundleServer } from './bundle-server';
import { compressAssets } from './compress-assets';
import { EXPO_ENVIRONMENT } from './expo-environment';

const OUTPUT_DIRECTORY = resolve('apps/api/dist');

const runTool = execa({ preferLocal: true, stdio: 'inherit', env: { NODE_ENV: 'production' } });

async function buildPatientApp(directory: string): Promise<void> {
  const cwd = 'apps/patient-web';
  // Expo exports only into the project's own directory.
  await runTool({ cwd, env: EXPO_ENVIRONMENT })`expo export --platform web --output-dir dist`;
  await rename(join(cwd, 'dist'), directory);
  await compressAssets(directory);
}

async function buildConsole(directory: string): Promise<void> {
  await runTool({ cwd: 'apps/console' })`vite build --outDir ${directory} --emptyOutDir`;
  await compressAssets(directory);
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(OUTPUT_DIRECTORY);
await Promise.all([
  buildPatientApp(join(OUTPUT_DIRECTORY, 'app')),
  buildConsole(join(OUTPUT_DIRECTORY, 'console')),
]);
// Last, so that a failed build leaves nothing that `npm start` would run.
await bundleServer(join(OUTPUT_DIRECTORY, 'server'));
process.stdout.write(`Built ${OUTPUT_DIRECTORY}. Run it with "npm start".\n`);
