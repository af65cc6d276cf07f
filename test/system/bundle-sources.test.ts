import { expect, test } from 'vitest';
import { listSourceViolations } from '../../scripts/bundle-sources';

const APP_SOURCE = '/apps/patient/src/create-app.tsx';

test.each([
  '/dev/browser/index.ts',
  '/test/support/chromium.ts',
  '/apps/patient/test/support/auth.ts',
  '/node_modules/msw/lib/native/index.mjs',
  '/node_modules/@mswjs/interceptors/lib/index.js',
])('%s is a violation', (source) => {
  expect(listSourceViolations([APP_SOURCE, source])).toEqual([`contains ${source}`]);
});

test("a dependency's own dev directory is no violation", () => {
  expect(listSourceViolations([APP_SOURCE, '/node_modules/expo/src/dev/index.ts'])).toEqual([]);
});

test("a map without the app's sources is a violation", () => {
  expect(listSourceViolations(['/node_modules/react/index.js'])).toEqual([
    'has no source from /apps/patient/src/',
  ]);
});
