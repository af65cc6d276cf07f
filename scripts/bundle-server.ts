import { build } from 'esbuild';
import apiPackage from '../apps/api/package.json';

/**
 * Inlines the workspace packages, which are TypeScript source. `outputDirectory` must be two levels
 * below apps/api, from where the bundle resolves its npm packages and the migrations.
 */
export async function bundleServer(outputDirectory: string): Promise<void> {
  await build({
    entryPoints: ['apps/api/src/main.ts'],
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(apiPackage.dependencies).filter((name) => !name.startsWith('@portal/')),
  });
}
