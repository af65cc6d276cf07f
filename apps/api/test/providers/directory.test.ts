import { expect } from 'vitest';
import { createAccount, createClinic } from '../support/factories';
import { test as baseTest } from '../support/fixtures';
import { expectProblem, listAllItems, listIds } from '../support/responses';

// `createClinic` adds OSEI to each practice.
const OSEI = 'Dr. Amara Osei';
const NUNEZ = 'Dr. José Núñez';
const OCONNOR = "Siobhán O'Connor-Li";
const ZHANG = 'Dr. Wei Zhang';

async function createDirectory(api) {
  const clinic = await createClinic(api);
  const unlicensed = await createClinic(api, {
    name: 'Hilltop Heart',
    city: 'Española',
    subscribed: false,
  });
  await clinic.staff.post('/staff/providers', { name: NUNEZ, specialty: 'Cardiology' });
  await clinic.staff.post('/staff/providers', {
    name: OCONNOR,
    specialty: 'Pediatric Cardiology',
    subscribed: false,
  });
  await unlicensed.staff.post('/staff/providers', { name: ZHANG, specialty: 'Cardiology' });
  return { clinic, reader: await createAccount(clinic) };
}

const test = baseTest.extend({
  directory: [
    async ({ sharedApi }, provide) => provide(await createDirectory(sharedApi)),
    { scope: 'file' },
  ],
});

const listNames = (items) => items.map((item) => item.name);

test.for([
  [{ q: 'nunez' }, [NUNEZ]],
  [{ q: 'NÚÑEZ, JOSÉ' }, [NUNEZ]],
  [{ q: 'Núñez'.normalize('NFD') }, [NUNEZ]],
  [{ q: 'dr. w' }, [ZHANG]],
  [{ q: 'o’connor li' }, [OCONNOR]],
  [{ q: 'oconnor' }, [OCONNOR]],
  [{ q: 'hilltop cardio' }, [ZHANG]],
  [{ q: 'espanola' }, [OSEI, ZHANG]],
  [{ q: '%' }, []],
  [{ q: '___' }, []],
  [{ q: '\\' }, []],
  [{ specialty: 'cardiology' }, [NUNEZ, ZHANG]],
  [{ subscribed: true }, [OSEI, NUNEZ]],
  [{ specialty: 'Cardiology', subscribed: true }, [NUNEZ]],
  [{ q: '', specialty: '', subscribed: '' }, [OSEI, OSEI, NUNEZ, OCONNOR, ZHANG]],
])('the search %j finds %j', async ([search, expectedNames], { directory }) => {
  const results = await directory.reader.get(`/providers?${new URLSearchParams(search)}`);

  expect(listNames(results.items)).toEqual(expectedNames);
});

test('paging returns each provider once, namesakes included', async ({ directory }) => {
  const singlePage = await directory.reader.get('/providers');

  const paged = await listAllItems(directory.reader, '/providers?limit=1');

  expect(listIds(paged)).toEqual(listIds(singlePage.items));
});

test('a provider of an unlicensed practice is not subscribed', async ({ directory }) => {
  const results = await directory.reader.get('/providers?q=zhang');

  expect(await directory.reader.get(`/providers/${results.items[0].id}`)).toMatchObject({
    subscribed: false,
    practice: { phone: '(212) 555-0100' },
  });
});

test('an unknown provider is a 404', async ({ directory }) => {
  expectProblem(await directory.reader.send('GET', '/providers/pr_unknown'), 404, 'not_found');
});

test('each specialty is listed once', async ({ directory }) => {
  const specialties = await listAllItems(directory.reader, '/providers/specialties?limit=2');

  expect(listNames(specialties)).toEqual(['Cardiology', 'Pediatric Cardiology', 'Pediatrics']);
});

test("staff list only their practice's providers", async ({ directory }) => {
  const results = await directory.clinic.staff.get('/staff/providers');

  expect(listNames(results.items)).toEqual([OSEI, NUNEZ, OCONNOR]);
});
