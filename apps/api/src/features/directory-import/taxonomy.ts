import { MAX_NAME_LENGTH } from '@portal/domain';
import { InvalidFileError } from '../imports/errors';
import { readFileContent } from '../imports/readers/file-content';
import { readTable } from '../imports/readers/table/read-table';
import { cleanText, exceedsLength, toKeyword } from '../imports/readers/values/text';

/** Specialty names by NUCC taxonomy code. */
export type Taxonomy = ReadonlyMap<string, string>;

const HEADER_KEYWORDS = ['code', 'displayname', 'specialization', 'classification'];
const TAXONOMY_CODE = /^[\dA-Z]{9}X$/i;
const WRONG_KIND_MESSAGE =
  'The file is not the NUCC table, which has the columns "Code" and "Display Name". Download its CSV from nucc.org.';

function countKnownHeaders(cells: string[]): number {
  return cells.filter((cell) => HEADER_KEYWORDS.includes(toKeyword(cell))).length;
}

async function parseTaxonomy(bytes: Uint8Array): Promise<Taxonomy> {
  const content = readFileContent(bytes);
  if (content.format === 'fhir') throw new InvalidFileError(WRONG_KIND_MESSAGE);
  const { columns, rows } = await readTable(content, countKnownHeaders);
  const indexes = HEADER_KEYWORDS.map((keyword) => columns.map(toKeyword).indexOf(keyword));

  const taxonomy = new Map<string, string>();
  for await (const { row, cells } of rows) {
    const [code = '', ...names] = indexes.map((index) => cleanText(cells[index] ?? ''));
    // Older releases have no display name.
    const name = names.find(Boolean);
    if (!name || !TAXONOMY_CODE.test(code)) continue;
    if (exceedsLength(name, MAX_NAME_LENGTH)) {
      throw new InvalidFileError(`Row ${row} has a name of over ${MAX_NAME_LENGTH} characters.`);
    }
    // "Pediatrics Physician" must share a filter with the "Pediatrics" that staff enter.
    taxonomy.set(code.toUpperCase(), name.replace(/ Physician$/i, ''));
  }
  if (taxonomy.size === 0) throw new InvalidFileError(WRONG_KIND_MESSAGE);
  return taxonomy;
}

/** The command takes two files, so an error names this one. */
export async function readTaxonomy(bytes: Uint8Array): Promise<Taxonomy> {
  try {
    return await parseTaxonomy(bytes);
  } catch (error) {
    if (!(error instanceof InvalidFileError)) throw error;
    throw new InvalidFileError(`--taxonomy: ${error.message}`);
  }
}
