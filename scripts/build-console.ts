import { execa } from 'execa';
import { compressAssets } from './compress-assets';

export async function buildConsole(outputDirectory: string): Promise<void> {
  await execa({
    cwd: 'apps/console',
    preferLocal: true,
    env: { NODE_ENV: 'production' },
  })`vite build --outDir ${outputDirectory} --emptyOutDir`;
  await compressAssets(outputDirectory);
}
