import { test } from '@playwright/test';
import { MINUTE_MS } from '@portal/domain';
import { execa } from 'execa';
import { EXPO_ENVIRONMENT } from '../../scripts/expo-environment';

test('export the browser dev entry', async () => {
  test.setTimeout(10 * MINUTE_MS);
  await execa(
    'expo',
    ['export', '--platform', 'web', '--output-dir', process.env.PATIENT_APP_DIRECTORY],
    { cwd: 'dev/browser', env: EXPO_ENVIRONMENT, preferLocal: true },
  );
});
