import { test } from '@playwright/test';
import { execa } from 'execa';

test('build the console', async () => {
  await execa('vite', ['build', '--outDir', process.env.CONSOLE_DIRECTORY], {
    cwd: 'apps/console',
    preferLocal: true,
  });
});
