import { describe, expect } from 'vitest';
import { readTaxonomy } from '../../src/features/directory-import/taxonomy';
import { createClinic, createKeyClient, setClinicLicense } from '../support/factories';
import { listAllItems } from '../support/responses';
import { buildFile, COLLEAGUE, DEACTIVATION, ORGANIZATION, PERSON, test } from './nppes-files';

const NO_ROWS = { created: 0, updated: 0, unchanged: 0, skipped: 0, rejected: [] };
const MOVED_PERSON = {
  ...PERSON,
  addressLine1: '9 OAK AVE',
  city: 'TUCSON',
  state: 'AZ',
  postalCode: '85701',
  updateDate: '03/01/2022',
};

describe('a first file', () => {
  test('lists a person as an unsubscribed provider', async ({ directory }) => {
    await directory.importRows([PERSON]);

    expect(await directory.searchProviders('mcdonald')).toMatchObject([
      {
        name: 'Nora McDonald, MD',
        specialty: 'Pediatrics',
        subscribed: false,
        practice: {
          name: 'Office at 12 NW 3rd St, Ste 4',
          city: 'New Haven',
          phone: '(212) 555-0111',
          timeZone: 'America/New_York',
        },
      },
    ]);
  });

  test('skips organizations and deactivated NPIs', async ({ directory }) => {
    const result = await directory.importRows([COLLEAGUE, ORGANIZATION, DEACTIVATION]);

    expect(result).toEqual({ ...NO_ROWS, created: 1, skipped: 2 });
  });

  test('takes the specialty whose primary switch is set', async ({ directory }) => {
    await directory.importRows([{ ...PERSON, switch1: 'N', code2: '000000002X', switch2: 'Y' }]);

    expect(await directory.searchProviders()).toMatchObject([{ specialty: 'Dentist' }]);
  });

  test('keeps a person with an unknown taxonomy code, and warns', async ({ directory }) => {
    const result = await directory.importRows([{ ...PERSON, code1: '999999999X' }]);

    expect(result).toMatchObject({
      created: 1,
      warnings: [{ row: 2, reason: expect.stringContaining('999999999X') }],
    });
  });

  test.for([
    [{ addressLine1: '12 Northwest Third Street, Suite #4', addressLine2: '' }, 1],
    [{ addressLine1: '12 NW 3RD ST STE 4' }, 1],
    [{ postalCode: '06510' }, 1],
    [{ postalCode: '65109999' }, 1],
    [{ addressLine2: 'STE 5' }, 2],
    [{ postalCode: '06511' }, 2],
  ])(
    'groups a colleague at %j into %i practices',
    async ([address, expectedCount], { directory }) => {
      await directory.importRows([PERSON, { ...COLLEAGUE, ...address }]);

      const providers = await directory.searchProviders();
      expect(new Set(providers.map(({ practiceId }) => practiceId)).size).toBe(expectedCount);
    },
  );

  test('names a practice after the organization that shares its phone', async ({ directory }) => {
    const pharmacy = {
      ...ORGANIZATION,
      npi: '1000000000',
      organizationName: 'A PHARMACY',
      phone: '2125550199',
    };

    await directory.importRows([pharmacy, PERSON, ORGANIZATION]);

    expect(await directory.searchProviders()).toMatchObject([
      { practice: { name: 'Elm Clinic, LLC' } },
    ]);
  });

  test('does not read a foreign region as a state', async ({ directory }) => {
    await directory.importRows([{ ...PERSON, city: 'PERTH', state: 'WA', country: 'AU' }]);

    expect(await directory.searchProviders()).toMatchObject([
      { practice: { country: 'AU', timeZone: 'UTC' } },
    ]);
  });

  test('adds only people in the chosen states', async ({ directory }) => {
    const result = await directory.importRows([MOVED_PERSON, COLLEAGUE], ['NY', 'CT']);

    expect(result).toEqual({ ...NO_ROWS, created: 1, skipped: 1 });
    expect(await directory.searchProviders()).toMatchObject([{ name: 'Omar Le, MD' }]);
  });

  test('uses the newest row of a repeated NPI', async ({ directory }) => {
    await directory.importRows([MOVED_PERSON, PERSON]);

    expect(await directory.searchProviders()).toMatchObject([{ practice: { city: 'Tucson' } }]);
  });

  test('is searchable beyond the rows that a search scans first', async ({ directory, reader }) => {
    const rows = Array.from({ length: 300 }, (_, index) => ({
      ...PERSON,
      npi: String(1_100_000_000 + index),
      firstName: `N${100 + index}`,
      lastName: index < 5 || index % 100 === 99 ? 'QUILL' : 'LE',
    }));
    await directory.importRows(rows);

    const providers = await listAllItems(reader, '/providers?q=quill&specialty=pediatrics&limit=2');

    expect(providers.map(({ name }) => name.slice(1, 4)).join()).toBe(
      '100,101,102,103,104,199,299,399',
    );
  });
});

describe('a later file', () => {
  test('writes no row if it is the same', async ({ api, directory }) => {
    const rows = [COLLEAGUE, ORGANIZATION, DEACTIVATION];
    const listRowVersions = () =>
      Promise.all(
        ['providers', 'practices', 'nppes_records'].map((table) =>
          api.queryRows(`select xmin, ctid from ${table}`),
        ),
      );
    await directory.importRows(rows);
    const expectedVersions = await listRowVersions();

    expect(await directory.importRows(rows)).toEqual({ ...NO_ROWS, unchanged: 1, skipped: 2 });
    expect(await listRowVersions()).toEqual(expectedVersions);
  });

  test.for([[[]], [['CT']]])(
    'moves a provider, with the states %j',
    async ([states], { directory }) => {
      await directory.importRows([PERSON], states);
      const [{ id }] = await directory.searchProviders();

      expect(await directory.importRows([MOVED_PERSON], states)).toEqual({
        ...NO_ROWS,
        updated: 1,
      });
      expect(await directory.searchProviders()).toMatchObject([
        { id, practice: { timeZone: 'America/Phoenix' } },
      ]);
    },
  );

  test.for([[[]], [['CT']]])('deactivates, with the states %j', async ([states], { directory }) => {
    await directory.importRows([PERSON], states);

    expect(await directory.importRows([DEACTIVATION], states)).toEqual({ ...NO_ROWS, updated: 1 });
    expect(await directory.searchProviders()).toEqual([]);
  });

  test('reactivates', async ({ directory }) => {
    await directory.importRows([PERSON]);
    await directory.importRows([DEACTIVATION]);

    await directory.importRows([{ ...PERSON, ...DEACTIVATION, reactivationDate: '04/01/2021' }]);

    expect(await directory.searchProviders()).toHaveLength(1);
  });

  test('names a practice after a new organization at its location', async ({ directory }) => {
    await directory.importRows([PERSON]);

    await directory.importRows([ORGANIZATION]);

    expect(await directory.searchProviders('elm')).toHaveLength(1);
  });

  test.for([
    ['move', MOVED_PERSON],
    ['deactivation', DEACTIVATION],
    ['deactivation on the same day', { ...DEACTIVATION, deactivationDate: PERSON.updateDate }],
  ])('keeps its %s when an older file follows', async ([, newerRow], { directory }) => {
    await directory.importRows([newerRow]);
    const expectedProviders = await directory.searchProviders();

    await directory.importRows([PERSON]);

    expect(await directory.searchProviders()).toEqual(expectedProviders);
  });
});

describe("a practice's own entries", () => {
  const SAME_BUILDING = { address: '12 Northwest 3rd Street', city: 'New Haven, CT' };

  async function addOwnProvider(api, { location = {}, name = 'Dr. Nora J. McDonald', npi = null }) {
    const { staff } = await createClinic(api, location);
    const { id } = await staff.post('/staff/providers', { name, specialty: 'Allergy' });
    await api.queryRows('update providers set npi = $1 where id = $2', [npi, id]);
    return { id, name, specialty: 'Allergy', subscribed: true };
  }

  describe.for([
    ['NPI', { npi: PERSON.npi }],
    ['name and building', { location: SAME_BUILDING }],
  ])('matched by %s', ([, entry]) => {
    test('are not listed again by an import', async ({ api, directory }) => {
      const expectedProvider = await addOwnProvider(api, entry);

      expect(await directory.importRows([PERSON])).toEqual({ ...NO_ROWS, skipped: 1 });
      expect(await directory.searchProviders('mcdonald')).toMatchObject([expectedProvider]);
    });

    test('replace an imported entry', async ({ api, directory }) => {
      await directory.importRows([PERSON]);

      const expectedProvider = await addOwnProvider(api, entry);

      expect(await directory.searchProviders('mcdonald')).toMatchObject([expectedProvider]);
    });
  });

  test.for([
    ['in another building', {}],
    ['with another NPI', { location: SAME_BUILDING, npi: COLLEAGUE.npi }],
  ])('do not hide a namesake %s', async ([, entry], { api, directory }) => {
    await addOwnProvider(api, entry);

    await directory.importRows([PERSON]);

    expect(await directory.searchProviders('mcdonald')).toHaveLength(2);
  });

  test('include the edits of a directory practice that got a license', async ({
    api,
    directory,
  }) => {
    await directory.importRows([PERSON]);
    const [{ id, practiceId, practice }] = await directory.searchProviders();
    await setClinicLicense({ api, practiceId }, true);
    const staff = await createKeyClient({ api, practiceId }, 'manager');
    const edits = { name: 'Dr. Nora', specialty: 'Allergy', subscribed: true };
    await staff.put(`/staff/providers/${id}`, { ...edits, active: true, expectedVersion: 1 });

    await directory.importRows([MOVED_PERSON, COLLEAGUE, ORGANIZATION]);

    expect(await directory.searchProviders('nora')).toMatchObject([
      { id, ...edits, practice: { ...practice, subscribed: true } },
    ]);
  });
});

describe('input', () => {
  const ACCENTED_ROWS = [{ ...PERSON, lastName: 'NÚÑEZ' }];

  test.for([
    [
      'semicolons and no quotes',
      buildFile(ACCENTED_ROWS, { delimiter: ';', quoted: false, quoted_empty: false }),
    ],
    [
      'a title and CRLF',
      `Providers\r\n\r\n${buildFile(ACCENTED_ROWS, { record_delimiter: 'windows' })}`,
    ],
    ['UTF-16', Buffer.from(`\uFEFF${buildFile(ACCENTED_ROWS)}`, 'utf16le')],
    ['Windows-1252', Buffer.from(buildFile(ACCENTED_ROWS), 'latin1')],
  ])('may have %s', async ([, content], { directory }) => {
    await directory.importFile(content);

    expect(await directory.searchProviders()).toMatchObject([{ name: 'Nora Núñez, MD' }]);
  });

  test.for([
    [{ npi: '123' }, 'NPI is not 10 digits'],
    [{ npi: '1.23E+09' }, 'scientific notation'],
    [{ entityType: '3' }, 'Entity Type Code'],
    [{ lastName: '' }, 'Last Name'],
    [{ city: 'X'.repeat(201) }, 'more than 200 characters'],
    [{ updateDate: '02/30/2020' }, 'Last Update Date'],
  ])('with %j loses only that row', async ([fields, expectedReason], { directory }) => {
    const result = await directory.importRows([{ ...PERSON, ...fields }, COLLEAGUE]);

    expect(result).toEqual({
      ...NO_ROWS,
      created: 1,
      rejected: [{ row: 2, reason: expect.stringContaining(expectedReason) }],
    });
  });

  test('that is truncated reports its last row', async ({ directory }) => {
    const result = await directory.importFile(buildFile([PERSON, COLLEAGUE]).slice(0, -20));

    expect(result).toMatchObject({
      created: 1,
      rejected: [{ row: 3, reason: expect.stringContaining('truncated') }],
    });
  });

  test.for([
    ['no NPPES header row', ''],
    ['no NPPES header row', 'First name,Last name\nAda,Reyes\n'],
    ['is a PDF', '%PDF-1.7'],
    ['Extract the NPPES download', 'PK\x03\x04'],
    ['lacks required columns: "Entity Type Code"', buildFile([PERSON]).replace('Entity', 'Other')],
    ['Row 3 has more than', buildFile([PERSON]) + 'x'.repeat(1_000_001)],
  ])(
    'is refused with "%s" and changes nothing',
    async ([expectedMessage, content], { directory }) => {
      await expect(directory.importFile(content)).rejects.toThrow(expectedMessage);

      expect(await directory.searchProviders()).toEqual([]);
    },
  );

  test('that is not the NUCC table is refused as a taxonomy', async () => {
    await expect(readTaxonomy(Buffer.from(buildFile([PERSON])))).rejects.toThrow(
      '--taxonomy: The file is not the NUCC table',
    );
  });
});
