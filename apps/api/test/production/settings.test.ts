import { expect, test, vi } from 'vitest';
import { getDevelopmentAppSecret } from '../../../../dev/settings';
import { parseProductionSettings } from '../../src/production-settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://portal@127.0.0.1/portal',
  APP_SECRET: '9f2c4e7a1b8d3f605c7e9a2b4d6f8013',
  PUBLIC_URL: 'https://portal.example.org',
  SMTP_URL: 'smtps://mail.example.org',
};

const parseWith = (overrides) => parseProductionSettings({ ...REQUIRED_SETTINGS, ...overrides });

test('every missing setting is named, each on its own line', () => {
  expect(() => parseProductionSettings({ APP_SECRET: '' })).toThrow(
    /^Set DATABASE_URL to a URL.*\nSet APP_SECRET to a random.*\nSet PUBLIC_URL to the origin.*\nSet SMTP_URL to a URL.*$/,
  );
});

test('the defaults bind loopback, trust no proxy and expose no metrics', () => {
  expect(parseWith({ PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUSTED_PROXIES: [],
    METRICS_PORT: undefined,
    PROCESS_ROLE: 'all',
  });
});

test.for([
  ['DATABASE_URL', 'portal'],
  ['DATABASE_URL', 'postgres://db.example.org/portal'],
  ['DATABASE_URL', 'postgres://localhost/portal?host=db.example.org'],
  ['APP_SECRET', '9f2c4e7a1b8d3f60'],
  ['APP_SECRET', 'ab'.repeat(20)],
  ['APP_SECRET', 'change-me-before-the-first-deployment'],
  ['PUBLIC_URL', 'portal.example.org'],
  ['PUBLIC_URL', 'http://portal.example.org'],
  ['PUBLIC_URL', 'http://localhost.example.org'],
  ['PUBLIC_URL', 'https://example.org/portal'],
  ['SMTP_URL', 'mail.example.org:587'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['TRUSTED_PROXIES', '127.0.0.1,10.0.0.0/33'],
  ['METRICS_PORT', 'on'],
  ['PROCESS_ROLE', 'web'],
  ['DATABASE_POOL_SIZE', '0'],
  ['LOG_LEVEL', 'trace'],
])('%s=%s is refused by name', ([name, value]) => {
  expect(() => parseWith({ [name]: value })).toThrow(new RegExp(`^Set ${name} to [a-z].*$`));
});

test.for([
  ['DATABASE_URL', 'postgres://db.example.org/portal?sslmode=verify-full'],
  ['DATABASE_URL', 'postgres:///portal?host=/var/run/postgresql'],
  ['PUBLIC_URL', 'http://localhost:3000'],
  ['PUBLIC_URL', 'http://[::1]:3000'],
])('%s=%s is accepted', ([name, value]) => {
  expect(parseWith({ [name]: value })[name]).toBe(value);
});

test('the development secret is refused', () => {
  vi.stubEnv('APP_SECRET', '');

  expect(() => parseWith({ APP_SECRET: getDevelopmentAppSecret() })).toThrow('Set APP_SECRET');
});

test('a list of proxies may have spaces', () => {
  const { TRUSTED_PROXIES } = parseWith({ TRUSTED_PROXIES: ' 10.0.0.0/24, ::1,' });

  expect(TRUSTED_PROXIES).toEqual(['10.0.0.0/24', '::1']);
});
