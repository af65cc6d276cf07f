import { mkdir, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { execa } from 'execa';
import { bundleServer } from './bundle-server';
import { compressAssets } from './compress-assets';
import { buildWebApp } from './export-app';

const OUTPUT_DIRECTORY = resolve('apps/api/dist');

const runTool = execa({ preferLocal: true, stdio: 'inherit', env: { NODE_ENV: 'production' } });

async function buildConsole(directory: string): Promise<void> {
  await runTool({ cwd: 'apps/console' })`vite build --outDir ${directory} --emptyOutDir`;
  await compressAssets(directory);
}

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(OUTPUT_DIRECTORY);
await Promise.all([
  buildWebApp(join(OUTPUT_DIRECTORY, 'app')),
  buildConsole(join(OUTPUT_DIRECTORY, 'console')),
]);
// Last, so that a failed build leaves nothing that `npm start` would run.
await bundleServer(join(OUTPUT_DIRECTORY, 'server'));
process.stdout.write(`Built ${OUTPUT_DIRECTORY}. Run it with "npm start".\n`);
