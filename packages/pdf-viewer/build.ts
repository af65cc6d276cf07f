import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, type BuildOptions } from 'esbuild';
import { glob } from 'tinyglobby';

const PDFJS_DIRECTORY = fileURLToPath(new URL('.', import.meta.resolve('pdfjs-dist/package.json')));
/** CJK encodings, the two standard fonts that systems lack, and the decoders of scanned images. */
const DATA_FILES = [
  'cmaps/*.bcmap',
  'standard_fonts/Foxit{Dingbats,Symbol}.pfb',
  'wasm/{jbig2,openjpeg}.wasm',
];
const LICENSE_FILES = [
  'LICENSE',
  'cmaps/LICENSE',
  'standard_fonts/LICENSE_FOXIT',
  'wasm/LICENSE*{JBIG2,OPENJPEG}',
];

async function bundleFile(entryPoint: string, options?: BuildOptions): Promise<string> {
  const { outputFiles } = await build({
    ...options,
    absWorkingDir: import.meta.dirname,
    entryPoints: [entryPoint],
    target: ['safari16.4', 'chrome110'],
    bundle: true,
    minify: true,
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** A browser neither runs nor displays a script element of type text/plain. */
async function createDataBlocks(patterns: string[], encoding: 'base64' | 'utf8'): Promise<string> {
  const paths = await glob(patterns, { cwd: PDFJS_DIRECTORY, absolute: true });
  const blocks = paths.sort().map(async (path) => {
    const content = await readFile(path, encoding);
    return `<script type="text/plain" data-file="${basename(path)}">${content}</script>`;
  });
  return (await Promise.all(blocks)).join('\n');
}

function createHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}

const workerSource = await bundleFile('pdfjs-dist/legacy/build/pdf.worker.mjs');
const script = await bundleFile('./page/main.ts', {
  define: { WORKER_SOURCE: JSON.stringify(workerSource) },
});
const style = await bundleFile('./page/style.css', {
  loader: { '.svg': 'dataurl', '.gif': 'dataurl' },
});
const contentPolicy = [
  "default-src 'none'",
  `script-src ${createHashSource(script)} 'wasm-unsafe-eval'`,
  `style-src ${createHashSource(style)}`,
  'worker-src blob:',
  'img-src data: blob:',
  'font-src data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

await writeFile(
  join(import.meta.dirname, 'pdf-viewer.generated.html'),
  `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentPolicy}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>PDF</title>
<style>${style}</style>
</head>
<body>
<div id="container" tabindex="0"><div class="pdfViewer"></div></div>
${await createDataBlocks(LICENSE_FILES, 'utf8')}
${await createDataBlocks(DATA_FILES, 'base64')}
<script>${script}</script>
</body>
</html>
`,
);
