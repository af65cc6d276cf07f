import { test } from '@playwright/test';
import { execa } from 'execa';

test('build the console', async () => {
  await execa('npm', ['run', 'build', '--', '--outDir', process.env.CONSOLE_DIRECTORY], {
    cwd: 'apps/console',
  });
});
