import { expect } from 'vitest';
import { createAccount, createClinic } from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import { listAllItems } from '../support/responses';

/** More than a bounded scan reads, so that a rare word needs the trigram index. */
const PROVIDERS = Array.from({ length: 3000 }, (_, index) => {
  const rareName = index % 20 === 7 ? 'Lindqvist' : 'Osei';
  return {
    name: `N${1000 + index} ${index % 3 === 0 ? 'Smith' : rareName}`,
    specialty: index % 7 === 0 ? 'Cardiology' : 'Neurology',
  };
});

async function createDirectoryReader(api) {
  const clinic = await createClinic(api);
  await api.queryRows(
    `insert into providers (id, practice_id, name, specialty, subscribed)
     select md5(name), $1, name, specialty, false
     from json_to_recordset($2) as provider (name text, specialty text)`,
    [clinic.practiceId, JSON.stringify(PROVIDERS)],
  );
  await api.queryRows(
    `insert into providers (id, practice_id, name, specialty, subscribed, active)
     select 'pr_' || index, $1, 'Zamora ' || index, 'Urology', false, index in (100, 400)
     from generate_series(100, 400) as index`,
    [clinic.practiceId],
  );
  await api.queryRows('analyze providers');
  return createAccount(clinic);
}

const test = baseTest.extend({
  reader: [
    async ({ sharedApi }, provide) => provide(await createDirectoryReader(sharedApi)),
    { scope: 'file' },
  ],
});

test.for([
  ['a common name', 'Smith', ''],
  ['a rare name', 'Lindqvist', ''],
  ['a rare name in a specialty', 'Lindqvist', 'Cardiology'],
  ['a unique name', 'N3999', ''],
])('the pages for %s hold every match once, in order', async ([, q, specialty], { reader }) => {
  const providers = await listAllItems(reader, `/providers?q=${q}&specialty=${specialty}&limit=99`);

  expect(providers).toMatchObject(
    PROVIDERS.filter((entry) => entry.name.includes(q) && entry.specialty.includes(specialty)),
  );
});

test('a provider is found after hundreds of inactive namesakes', async ({ reader }) => {
  const { items } = await reader.get('/providers?q=Zamora');

  expect(items).toMatchObject([{ name: 'Zamora 100' }, { name: 'Zamora 400' }]);
});
