/** Phrases separated by commas. Any one of them is a mention of the list. */
export type PhraseList = string;

/** Both bounds are inclusive. */
export type ValueRange = readonly [min: number, max: number];

interface CompoundFinding {
  phraseLists: readonly PhraseList[];
  valueRanges?: readonly ValueRange[];
}

export type Finding = PhraseList | CompoundFinding;

/** Matches a message that has a finding of `anyOf` and, if given, also one of `withAnyOf`. */
export interface Sign {
  name: string;
  anyOf: readonly Finding[];
  withAnyOf?: readonly Finding[];
  /** Added once to the message's score. A sign without `points` flags the message by itself. */
  points?: number;
}

/** A phrase from every list, in any order, within a few words in one sentence. */
export function requireNearby(...phraseLists: PhraseList[]): Finding {
  return { phraseLists };
}

/** One of `labels`, shortly followed by a number in one of `valueRanges`. */
export function requireReading(labels: PhraseList, ...valueRanges: ValueRange[]): Finding {
  return { phraseLists: [labels], valueRanges };
}

/** Repeats `template` for every integer in the range, with the integer replacing "#". */
export function listNumberedPhrases(template: PhraseList, [min, max]: ValueRange): PhraseList {
  const values = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  return values.map((value) => template.replaceAll('#', String(value))).join(', ');
}

/** Every phrase of `beginnings` directly followed by every phrase of `endings`. */
export function combinePhrases(beginnings: PhraseList, endings: PhraseList): PhraseList {
  return beginnings
    .split(',')
    .flatMap((beginning) => endings.split(',').map((ending) => `${beginning} ${ending}`))
    .join(',');
}
