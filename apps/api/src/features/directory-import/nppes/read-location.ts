import { normalizePhone } from '@portal/domain';
import { removeNumberFormatting } from '../../imports/readers/values/identifiers';
import { toAddressKeys } from '../../practices/address-keys';
import { formatTitle } from '../letter-case';
import { TIME_ZONES_BY_STATE } from '../time-zones';
import { HEADERS } from './columns';
import { type CellReader, requireText } from './row-parser';

/** For foreign and military addresses. The zone has no effect until the practice has visits. */
const DEFAULT_TIME_ZONE = 'UTC';
const US_COUNTRY_CODES = ['US', 'AS', 'GU', 'MP', 'PR', 'UM', 'VI'];

function readCountry(getCell: CellReader): string {
  const code = getCell(HEADERS.country).toUpperCase();
  return /^[A-Z]{2}$/.test(code) && !US_COUNTRY_CODES.includes(code) ? code : 'US';
}

/** Returns '' for a foreign address, whose region may share a state's code, as WA does. */
export function readState(getCell: CellReader): string {
  return readCountry(getCell) === 'US' ? getCell(HEADERS.state).toUpperCase() : '';
}

/** Drops the +4, and restores the leading zeros that a spreadsheet removes. */
function toFiveDigitZip(postalCode: string): string {
  const digits = removeNumberFormatting(postalCode).replace(/\D/g, '');
  if (digits === '') return '';
  return digits.padStart(digits.length > 5 ? 9 : 5, '0').slice(0, 5);
}

/** Returns '' for an unusable number. */
function formatPhone(phone: string, country: string): string {
  // Nearly every row has 10 plain digits, and `normalizePhone` is slow for millions of calls.
  if (country === 'US' && /^[2-9]\d{9}$/.test(phone)) {
    return `(${phone.slice(0, 3)}) ${phone.slice(3, 6)}-${phone.slice(6)}`;
  }
  return normalizePhone(phone, country) ?? '';
}

export function readLocation(getCell: CellReader) {
  const lines = [getCell(HEADERS.addressLine1), getCell(HEADERS.addressLine2)].filter(Boolean);
  const address = requireText(HEADERS.addressLine1, lines.map(formatTitle).join(', '));
  const city = requireText(HEADERS.city, formatTitle(getCell(HEADERS.city)));
  const country = readCountry(getCell);
  const state = readState(getCell);
  const zip = country === 'US' ? toFiveDigitZip(getCell(HEADERS.postalCode)) : '';
  const area = zip === '' ? `${country} ${state} ${city.toLowerCase()}` : zip;
  const { streetKey, unitKey, buildingKey } = toAddressKeys({ address, city });
  return {
    locationKey: `${area}|${streetKey}|${unitKey}`,
    buildingKey,
    address,
    city,
    country,
    phone: formatPhone(removeNumberFormatting(getCell(HEADERS.phone)), country),
    timeZone: TIME_ZONES_BY_STATE.get(state) ?? DEFAULT_TIME_ZONE,
  };
}
