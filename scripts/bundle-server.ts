import { build } from 'esbuild';
import apiPackage from '../apps/api/package.json';

/**
 * The workspace packages are TypeScript source. The others consist of hundreds of modules, which
 * Node is slow to load one by one.
 */
const INLINED_PACKAGES = [
  '@portal/domain',
  '@fastify/static',
  '@fastify/swagger',
  'drizzle-orm',
  'fast-json-stringify',
  'fastify',
];
/** The server loads this worker thread's script from its own directory. */
const WORKBOOK_WORKER = 'apps/api/src/features/imports/readers/table/workbook-worker.js';
/** Inlined CommonJS code calls `require`, which an ES module lacks. */
const REQUIRE_DEFINITION = `const require = process.getBuiltinModule('module').createRequire(import.meta.url);`;

/** `outputDirectory` must be two levels below apps/api, whose packages and migrations it uses. */
export async function bundleServer(
  outputDirectory: string,
  entryPoint = 'apps/api/src/main.ts',
): Promise<void> {
  const dependencyNames = Object.keys(apiPackage.dependencies);
  await build({
    entryPoints: [entryPoint, WORKBOOK_WORKER],
    entryNames: '[name]',
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: dependencyNames.filter((name) => !INLINED_PACKAGES.includes(name)),
    banner: { js: REQUIRE_DEFINITION },
  });
}
