import { readFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import * as v from 'valibot';
import { listSourceViolations } from './bundle-sources';
import { exportApp, listChunkPaths } from './export-app';

const SourceMapSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ sources: v.array(v.string()) }),
);

async function readSources(chunkPath: string): Promise<string[]> {
  return v.parse(SourceMapSchema, await readFile(`${chunkPath}.map`, 'utf8')).sources;
}

function formatSize(content: Buffer): string {
  return `${(content.length / 1e6).toFixed(2)} MB`;
}

for (const platform of ['ios', 'android', 'web'] as const) {
  const chunkPaths = await listChunkPaths(await exportApp(platform, ['--source-maps']));
  const content = Buffer.concat(await Promise.all(chunkPaths.map((path) => readFile(path))));
  const sources = (await Promise.all(chunkPaths.map(readSources))).flat();
  process.stdout.write(
    `${platform}: ${formatSize(content)}, ${formatSize(gzipSync(content))} gzipped, ${sources.length} sources\n`,
  );
  for (const violation of listSourceViolations(sources)) {
    process.stderr.write(`The ${platform} bundle ${violation}\n`);
    process.exitCode = 1;
  }
}
