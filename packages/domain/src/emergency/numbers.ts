interface EmergencyNumbers {
  emergency: string;
  crisisLine?: string;
}

const NUMBERS_BY_COUNTRY: Partial<Record<string, EmergencyNumbers>> = {
  AU: { emergency: '000', crisisLine: '131114' },
  CA: { emergency: '911', crisisLine: '988' },
  GB: { emergency: '999', crisisLine: '116123' },
  IE: { emergency: '112', crisisLine: '116123' },
  US: { emergency: '911', crisisLine: '988' },
};

const EU_COUNTRIES =
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK'.split(' ');
const EU_NUMBERS = { emergency: '112' };

/** Returns undefined for a country that is not listed: a wrong number is worse than none. */
export function findEmergencyNumbers(country: string): EmergencyNumbers | undefined {
  return NUMBERS_BY_COUNTRY[country] ?? (EU_COUNTRIES.includes(country) ? EU_NUMBERS : undefined);
}
