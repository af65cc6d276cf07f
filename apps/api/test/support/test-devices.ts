import { randomUUID } from 'node:crypto';

export function createPushToken(project = 'portal') {
  return `ExponentPushToken[${project}:${randomUUID()}]`;
}

/** Registers a device in the session of `account`. */
export async function registerDevice(api, account, pushToken = createPushToken()) {
  await account.post('/devices', { pushToken, platform: 'ios' });
  let readCount = 0;

  /** Runs due jobs, and returns what the device has received since the previous call. */
  async function receivePushes() {
    await api.runDueJobs();
    const pushes = api.sentPushes.filter((push) => push.pushToken === pushToken).slice(readCount);
    readCount += pushes.length;
    return pushes;
  }

  const receiveTitles = async () => (await receivePushes()).map((push) => push.title);
  return { pushToken, receivePushes, receiveTitles };
}

/** Inserts sessions with devices directly, because each sign-in would hash a password. */
export async function insertDevices(api, account, deviceCount) {
  await api.queryRows(
    `with new_sessions as (
       insert into sessions (id, account_id, created_at, expires_at)
       select gen_random_uuid(), $1, $2, $2::timestamptz + interval '1 day'
       from generate_series(1, $3) returning id
     )
     insert into devices (session_id, push_token, registered_at)
     select id, 'ExponentPushToken[portal:' || id || ']', $2 from new_sessions`,
    [account.session.user.id, api.clock.getInstant(), deviceCount],
  );
}

export function publishTestBroadcast(clinic, severity, overrides = {}) {
  const broadcast = { title: 'Measles exposure', body: 'Call us first.', severity, ...overrides };
  return clinic.staff.post('/staff/broadcasts', broadcast);
}
