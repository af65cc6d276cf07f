import { DAY_MS } from '@portal/domain';
import { expect } from 'vitest';
import { bookVisit, createAccount, createClinic, sendPatientMessage } from '../support/factories';
import { test as baseTest } from '../support/fixtures';

async function addRows(api) {
  await createClinic(api, { name: 'Other' });
  const clinic = await createClinic(api);
  const account = await createAccount(clinic);
  await createAccount(clinic);
  await createAccount(clinic, { chartId: account.patientId });
  await bookVisit(clinic, account.patientId, DAY_MS);
  await sendPatientMessage(account, 'First');
  await sendPatientMessage(account, 'Second');
  return api;
}

const test = baseTest.extend({
  database: [
    async ({ sharedApi }, provide) => provide(await addRows(sharedApi)),
    { scope: 'file' },
  ],
});

const OTHER_PRACTICE_ID = `(select id from practices where name = 'Other')`;
const OTHER_PROVIDER_ID = `(select id from providers where practice_id = ${OTHER_PRACTICE_ID})`;

test.for([
  ['accounts_by_email', `accounts set email = 'same@example.com'`],
  ['accounts_email_lowercase', 'accounts set email = upper(email)'],
  ['appointments_status', `appointments set status = 'arrived'`],
  ['appointments_scheduled_has_start', 'appointments set starts_at = null'],
  ['appointments_checked_in_has_time', `appointments set status = 'checked_in'`],
  ['appointments_reason_length', `appointments set reason = repeat('x', 301)`],
  ['appointments_window_count', `appointments set preferred_windows = '[{},{},{},{}]'`],
  ['appointments_duration', 'appointments set duration_minutes = 0'],
  ['appointments_provider', `appointments set provider_id = ${OTHER_PROVIDER_ID}`],
  ['charts_last_name_length', `charts set last_name = ''`],
  ['grants_chart', `grants set practice_id = ${OTHER_PRACTICE_ID}`],
  ['grants_child_has_end', 'grants set ends_at = null'],
  ['grants_one_per_chart', 'grants set account_id = (select min(id) from accounts)'],
  ['grants_one_per_invite', 'grants set invite_id = (select min(id) from invites)'],
  ['messages_body_length', `messages set body = repeat('x', 1001)`],
  ['messages_id_unique', `messages set id = 'same'`],
  ['practices_child_access_end_age', 'practices set child_access_end_age = 19'],
  ['threads_chart', `threads set practice_id = ${OTHER_PRACTICE_ID}`],
  ['threads_one_per_chart', 'threads set chart_id = (select min(id) from charts)'],
])('the constraint %s holds against direct SQL', async ([constraint, update], { database }) => {
  await expect(database.queryRows(`update ${update}`)).rejects.toMatchObject({ constraint });
});
