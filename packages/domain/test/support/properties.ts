import fc from 'fast-check';

const SEED = 20_270_314;

/** Takes the arguments of `fc.property`. The fixed seed makes every run test the same cases. */
export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: SEED, numRuns: 300 });
}

export const epochMsArbitrary = fc.integer({
  min: Date.parse('2020-01-01T00:00:00Z'),
  max: Date.parse('2037-01-01T00:00:00Z'),
});

export const plainDateArbitrary = epochMsArbitrary.map((epochMs) =>
  new Date(epochMs).toISOString().slice(0, 10),
);

/** Includes offsets of 30 and 45 minutes, a 30-minute DST shift, and DST that skips midnight. */
export const timeZoneArbitrary = fc.constantFrom(
  'UTC',
  'America/New_York',
  'America/Santiago',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/London',
  'Pacific/Auckland',
  'Pacific/Honolulu',
);
