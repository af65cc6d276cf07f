import { InvalidRowError } from './errors';

/** The words of a name, without letter case, accents or punctuation. */
export function splitNameWords(name: string): string[] {
  const folded = name
    .normalize('NFKD')
    .replace(/[\u0300-\u036F.'’]/g, '')
    .toLowerCase();
  return folded.split(/[\s,-]+/).filter((word) => word !== '');
}

/** Returns the only distinct match. Rejects the row with `ambiguityReason` if there are several. */
export function pickOnlyMatch<Item>(
  matches: readonly Item[],
  ambiguityReason: string,
): Item | undefined {
  const [first] = matches;
  if (matches.some((match) => match !== first)) throw new InvalidRowError(ambiguityReason);
  return first;
}

/** Returns a check for whether the file lists a stored record under another id than `record`'s. */
export function createSeparateListingCheck(rows: { record: { sourceId?: string } }[]) {
  const sourceIds = new Set(rows.map(({ record }) => record.sourceId));
  return (stored: { sourceId: string | null }, record: { sourceId?: string }): boolean =>
    record.sourceId !== undefined && stored.sourceId !== null && sourceIds.has(stored.sourceId);
}
