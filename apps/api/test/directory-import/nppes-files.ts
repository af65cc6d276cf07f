import { mkdtemp, open, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { importDirectory } from '../../src/features/directory-import/import-directory';
import { HEADERS } from '../../src/features/directory-import/nppes/columns';
import { readTaxonomy } from '../../src/features/directory-import/taxonomy';
import { createAccount, createClinic } from '../support/factories';
import { test as baseTest } from '../support/fixtures';

const TAXONOMY = `Code,Classification,Specialization,Display Name
000000001X,Pediatrics,,Pediatrics Physician
000000002X,Dentist,,Dentist`;

const COLUMNS = {
  ...HEADERS,
  code1: 'Healthcare Provider Taxonomy Code_1',
  switch1: 'Healthcare Provider Primary Taxonomy Switch_1',
  code2: 'Healthcare Provider Taxonomy Code_2',
  switch2: 'Healthcare Provider Primary Taxonomy Switch_2',
  certificationDate: 'Certification Date',
};

export const PERSON = {
  npi: '1000000001',
  entityType: '1',
  firstName: 'NORA',
  lastName: 'MCDONALD',
  credentials: 'M.D.',
  addressLine1: '12 NW 3RD ST',
  addressLine2: 'STE 4',
  city: 'NEW HAVEN',
  state: 'CT',
  postalCode: '065101234',
  country: 'US',
  phone: '2125550111',
  updateDate: '03/01/2020',
  code1: '000000001X',
};
export const COLLEAGUE = { ...PERSON, npi: '1000000002', firstName: 'OMAR', lastName: 'LE' };
export const ORGANIZATION = {
  ...PERSON,
  npi: '1000000003',
  entityType: '2',
  organizationName: 'ELM CLINIC, LLC',
};
export const DEACTIVATION = { npi: PERSON.npi, deactivationDate: '03/01/2021' };

export function buildFile(rows, options = {}) {
  return stringify(rows, {
    header: true,
    columns: COLUMNS,
    quoted: true,
    quoted_empty: true,
    ...options,
  });
}

async function importFile(db, content, states = []) {
  const inputDirectory = await mkdtemp(join(tmpdir(), 'nppes-test-'));
  const path = join(inputDirectory, 'npidata.csv');
  await writeFile(path, content);
  const file = await open(path);
  try {
    const taxonomy = await readTaxonomy(Buffer.from(TAXONOMY));
    return await importDirectory(db, { file, taxonomy, states, today: '2025-01-01' });
  } finally {
    await file.close();
    await rm(inputDirectory, { recursive: true });
  }
}

/** Each test starts with an empty directory. */
export const test = baseTest.extend({
  reader: [
    async ({ sharedApi }, provide) => provide(await createAccount(await createClinic(sharedApi))),
    { scope: 'file' },
  ],
  directory: async ({ api, reader }, provide) => {
    await api.queryRows(
      'delete from providers; delete from nppes_records; update practices set location_key = null',
    );
    await provide({
      importFile: (content) => importFile(api.db, content),
      importRows: (rows, states) => importFile(api.db, buildFile(rows), states),
      searchProviders: async (q = '') => (await reader.get(`/providers?q=${q}`)).items,
    });
  },
});
