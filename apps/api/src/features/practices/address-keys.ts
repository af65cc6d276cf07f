/** Common words of an address and their postal abbreviations. */
const ABBREVIATIONS = new Map(
  Object.entries({
    north: 'n',
    south: 's',
    east: 'e',
    west: 'w',
    northeast: 'ne',
    northwest: 'nw',
    southeast: 'se',
    southwest: 'sw',
    first: '1st',
    second: '2nd',
    third: '3rd',
    fourth: '4th',
    fifth: '5th',
    sixth: '6th',
    seventh: '7th',
    eighth: '8th',
    ninth: '9th',
    tenth: '10th',
    av: 'ave',
    avenue: 'ave',
    boulevard: 'blvd',
    center: 'ctr',
    circle: 'cir',
    court: 'ct',
    drive: 'dr',
    expressway: 'expy',
    fort: 'ft',
    freeway: 'fwy',
    highway: 'hwy',
    lane: 'ln',
    mount: 'mt',
    one: '1',
    parkway: 'pkwy',
    place: 'pl',
    plaza: 'plz',
    road: 'rd',
    route: 'rte',
    rt: 'rte',
    saint: 'st',
    square: 'sq',
    street: 'st',
    terrace: 'ter',
    trail: 'trl',
    turnpike: 'tpke',
  }),
);
/** A designator, then its number or letter: "suite 200", "ste # 4b" or "bldg c". */
const UNIT =
  /(?:\b(?:apt|bldg|building|floor|flr?|rm|room|ste|suite|unit)(?![a-z])|#)[ #]*((?:[a-z]{1,2} ?)?\d\w*(?: (?:\d{1,4}|[a-z])\b)?|[a-z]\b)/g;
const UNIT_WITHOUT_DESIGNATOR = /^([a-z]?\d+[a-z]?|[a-z])$/;

interface AddressKeys {
  streetKey: string;
  unitKey: string;
  /** Street and city only, because staff do not always enter the unit or the postal code. */
  buildingKey: string;
}

function normalizeWords(text: string): string {
  const folded = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .normalize();
  return (folded.match(/[\p{L}\d]+|#/gu) ?? [])
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .join(' ')
    .replace(/\b(\d+)(?:st|nd|rd|th) (?:floor|flr?)\b/, 'floor $1');
}

function listUnits(line: string): string[] {
  if (UNIT_WITHOUT_DESIGNATOR.test(line)) return [line];
  return line.match(UNIT)?.map((unit) => unit.replace(UNIT, '$1')) ?? [];
}

/**
 * Reduces the spellings of one address to the same keys. It ignores a line that has neither the
 * house number nor a unit, such as the name of a department.
 */
export function toAddressKeys({ address, city }: { address: string; city: string }): AddressKeys {
  const lines = address.split(',').map(normalizeWords);
  const streets = lines.map((line) => line.replace(UNIT, '').replaceAll(' ', '')).filter(Boolean);
  const streetKey = streets.find((street) => /^\d/.test(street)) ?? streets[0] ?? '';
  const cityKey = normalizeWords(city.replace(/,.*/, '')).replaceAll(' ', '');
  return {
    streetKey,
    unitKey: [...new Set(lines.flatMap(listUnits))].sort().join('/').replaceAll(' ', ''),
    buildingKey: `${streetKey}|${cityKey}`,
  };
}
