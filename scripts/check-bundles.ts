import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { execa } from 'execa';
import { glob } from 'tinyglobby';
import * as v from 'valibot';
import { EXPO_ENVIRONMENT } from './expo-environment';
import { listSourceViolations } from './bundle-sources';
import { EXAMPLE_RELEASE_SETTINGS } from './example-release-settings';

interface Target {
  platform: string;
  project: string;
  /** `hbc` is Hermes bytecode. */
  extension: 'hbc' | 'js';
}

const TARGETS: Target[] = [
  { platform: 'ios', project: 'apps/patient', extension: 'hbc' },
  { platform: 'android', project: 'apps/patient', extension: 'hbc' },
  { platform: 'web', project: 'apps/patient-web', extension: 'js' },
];

const SourceMapSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ sources: v.array(v.string()) }),
);

/** Returns the paths of the bundle's chunks. */
async function exportBundle({ platform, project, extension }: Target): Promise<string[]> {
  const outputDirectory = join('.cache', 'bundles', platform);
  await execa(
    'expo',
    ['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory],
    { cwd: project, env: { ...EXPO_ENVIRONMENT, ...EXAMPLE_RELEASE_SETTINGS }, preferLocal: true },
  );
  return glob(`_expo/static/js/**/*.${extension}`, {
    cwd: join(project, outputDirectory),
    absolute: true,
  });
}

async function readSources(chunkPath: string): Promise<string[]> {
  return v.parse(SourceMapSchema, await readFile(`${chunkPath}.map`, 'utf8')).sources;
}

function formatSize(content: Buffer): string {
  return `${(content.length / 1e6).toFixed(2)} MB`;
}

for (const target of TARGETS) {
  const chunkPaths = await exportBundle(target);
  const content = Buffer.concat(await Promise.all(chunkPaths.map((path) => readFile(path))));
  const sources = (await Promise.all(chunkPaths.map(readSources))).flat();
  process.stdout.write(
    `${target.platform}: ${formatSize(content)}, ${formatSize(gzipSync(content))} gzipped, ${sources.length} sources\n`,
  );
  for (const violation of listSourceViolations(sources)) {
    process.stderr.write(`The ${target.platform} bundle ${violation}\n`);
    process.exitCode = 1;
  }
}
