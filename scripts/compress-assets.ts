import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';

async function compressFile(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
}

/** Writes a Brotli and a gzip copy beside each text file, so that the server compresses nothing. */
export async function compressAssets(directory: string): Promise<void> {
  const paths = await glob('**/*.{css,html,js,json,svg}', { cwd: directory, absolute: true });
  await Promise.all(paths.map(compressFile));
}
