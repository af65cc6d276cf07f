import { InvalidFileError } from '../../imports/errors';
import { toKeyword } from '../../imports/readers/values/text';

export const HEADERS = {
  npi: 'NPI',
  entityType: 'Entity Type Code',
  organizationName: 'Provider Organization Name (Legal Business Name)',
  lastName: 'Provider Last Name (Legal Name)',
  firstName: 'Provider First Name',
  middleName: 'Provider Middle Name',
  nameSuffix: 'Provider Name Suffix Text',
  credentials: 'Provider Credential Text',
  addressLine1: 'Provider First Line Business Practice Location Address',
  addressLine2: 'Provider Second Line Business Practice Location Address',
  city: 'Provider Business Practice Location Address City Name',
  state: 'Provider Business Practice Location Address State Name',
  postalCode: 'Provider Business Practice Location Address Postal Code',
  country: 'Provider Business Practice Location Address Country Code (If outside U.S.)',
  phone: 'Provider Business Practice Location Address Telephone Number',
  updateDate: 'Last Update Date',
  deactivationDate: 'NPI Deactivation Date',
  reactivationDate: 'NPI Reactivation Date',
};

const TAXONOMY_SLOT_COUNT = 15;

function getTaxonomyHeaders(slotNumber: number) {
  return {
    code: `Healthcare Provider Taxonomy Code_${slotNumber}`,
    primarySwitch: `Healthcare Provider Primary Taxonomy Switch_${slotNumber}`,
  };
}

export const TAXONOMY_SLOTS = Array.from({ length: TAXONOMY_SLOT_COUNT }, (_, index) =>
  getTaxonomyHeaders(index + 1),
);

export const USED_HEADERS = [
  ...Object.values(HEADERS),
  ...TAXONOMY_SLOTS.flatMap(({ code, primarySwitch }) => [code, primarySwitch]),
];

const REQUIRED_HEADERS = [
  HEADERS.npi,
  HEADERS.entityType,
  HEADERS.lastName,
  HEADERS.firstName,
  HEADERS.addressLine1,
  HEADERS.city,
  HEADERS.state,
  HEADERS.postalCode,
  getTaxonomyHeaders(1).code,
];

const HEADERS_BY_KEYWORD = new Map(USED_HEADERS.map((header) => [toKeyword(header), header]));

/** Returns the official header of each used column, and undefined for each other column. */
export function recognizeHeaders(cells: string[]): (string | undefined)[] {
  return cells.map((cell) => HEADERS_BY_KEYWORD.get(toKeyword(cell)));
}

export function assertRequiredHeaders(headers: (string | undefined)[]): void {
  const missingHeaders = REQUIRED_HEADERS.filter((header) => !headers.includes(header));
  if (missingHeaders.length === 0) return;
  throw new InvalidFileError(
    `The file lacks required columns: "${missingHeaders.join('", "')}". Import the npidata_pfile CSV of the NPPES download.`,
  );
}
