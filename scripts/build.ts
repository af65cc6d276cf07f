import { mkdir, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { buildConsole } from './build-console';
import { bundleServer } from './bundle-server';
import { buildWebApp } from './export-app';

const OUTPUT_DIRECTORY = resolve('apps/api/dist');

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(OUTPUT_DIRECTORY);
await Promise.all([
  buildWebApp(join(OUTPUT_DIRECTORY, 'app')),
  buildConsole(join(OUTPUT_DIRECTORY, 'console')),
]);
// Last, so that a failed build leaves nothing that `npm start` would run.
await bundleServer(join(OUTPUT_DIRECTORY, 'server'));
process.stdout.write(`Built ${OUTPUT_DIRECTORY}. Run it with "npm start".\n`);
