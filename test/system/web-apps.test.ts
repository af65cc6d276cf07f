import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { registerWebApps } from '../../apps/api/src/http/web-apps';
import { createMigratedDatabase } from '../../apps/api/test/support/migrated-database';
import { startTestApi } from '../../apps/api/test/support/test-api';
import { compressAssets } from '../../scripts/compress-assets';

const APP_SCRIPT_PATH = '/app/_expo/static/js/web/index-0a1b.js';
const VIEWER_PATH = '/app/assets/pdf-viewer.generated.0a1b.html';
const FILES = {
  '/app/index.html': 'patient app',
  [APP_SCRIPT_PATH]: 'app script',
  [VIEWER_PATH]: 'viewer',
  '/console/index.html': 'console',
  '/console/icon.svg': 'icon',
  '/console/assets/index-0a1b.js': 'console script',
  '/server/main.js': 'server code',
};
let api;

beforeAll(async () => {
  const root = await mkdtemp(join(tmpdir(), 'portal-web-apps-'));
  for (const [path, content] of Object.entries(FILES)) {
    await mkdir(dirname(root + path), { recursive: true });
    await writeFile(root + path, content);
  }
  await compressAssets(root);
  const directories = { patientApp: join(root, 'app'), console: join(root, 'console') };
  api = await startTestApi({
    existingDatabase: await createMigratedDatabase(),
    configureServer: (server) => registerWebApps(server, directories),
  });
  return () => Promise.all([api.stop(), rm(root, { recursive: true })]);
});

const fetchPath = (path, headers) => fetch(api.url + path, { headers });
const readHeaders = async (path) => (await api.server.inject(path)).headers;

test.for([
  ['/', 'patient app'],
  ['/app', 'patient app'],
  ['/app/appointments/apt_1/check-in?from=a.b', 'patient app'],
  ['/app/patients/', 'patient app'],
  ['/console', 'console'],
  ['/console/patients', 'console'],
])('%s opens the %s', async ([path, expected]) => {
  expect(await (await fetchPath(path)).text()).toBe(expected);
});

test.for(['/app/_expo/static/old.js', '/console/assets/old', '/app/favicon.ico', '/application'])(
  '%s is an uncached 404',
  async (path) => {
    const { status, headers } = await fetchPath(path);

    expect([status, headers.get('cache-control')]).toEqual([404, 'no-store']);
  },
);

test.for(['/app/..%2Fserver/main.js', '/app/assets/..%2F..%2Fserver/main.js', '/app/a%00.js'])(
  '%s is refused',
  async (path) => {
    expect((await fetchPath(path)).status).toBe(400);
  },
);

test.for([
  [APP_SCRIPT_PATH, 'public, max-age=31536000, immutable'],
  ['/console/assets/index-0a1b.js', 'public, max-age=31536000, immutable'],
  ['/console/icon.svg', 'no-cache'],
  ['/app/appointments', 'no-cache'],
])('%s has the cache policy "%s"', async ([path, expected]) => {
  expect((await readHeaders(path))['cache-control']).toBe(expected);
});

test('an unchanged page revalidates with a 304', async () => {
  const { etag } = await readHeaders('/app/');

  const response = await api.server.inject({ url: '/app/', headers: { 'if-none-match': etag } });

  expect(response.statusCode).toBe(304);
});

test.for(['br', 'gzip'])('an asset is served in its %s encoding', async (encoding) => {
  const response = await fetchPath(APP_SCRIPT_PATH, { 'accept-encoding': encoding });

  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect(await response.text()).toBe('app script');
});

test.for(['/app/', '/console/', '/docs'])(
  '%s runs only script files of its origin',
  async (path) => {
    expect((await readHeaders(path))['content-security-policy']).toContain("script-src 'self';");
  },
);

test('the PDF viewer is sandboxed, and keeps its own script policy', async () => {
  expect((await readHeaders(VIEWER_PATH))['content-security-policy']).toBe(
    "frame-ancestors 'self'; sandbox allow-scripts",
  );
});

test.for([
  '/health',
  '/patients',
  '/unknown',
  '/providers/%E0%A4%A',
  '/app/',
  '/console/',
  '/docs',
])('%s has the security headers', async (path) => {
  expect(await readHeaders(path)).toMatchObject({
    'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
    'strict-transport-security': 'max-age=31536000; includeSubDomains',
    'x-content-type-options': 'nosniff',
  });
});
