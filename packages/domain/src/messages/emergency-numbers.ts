interface EmergencyNumbers {
  emergency: string;
  crisisLine?: string;
}

const NUMBERS_BY_COUNTRY: Partial<Record<string, EmergencyNumbers>> = {
  US: { emergency: '911', crisisLine: '988' },
  CA: { emergency: '911', crisisLine: '988' },
};

/** Returns undefined for a country that is not listed: a wrong number is worse than none. */
export function findEmergencyNumbers(country: string): EmergencyNumbers | undefined {
  return NUMBERS_BY_COUNTRY[country];
}
