import { MEASUREMENT_WORDS, UNRELATED_UNITS } from './phrases/grammar';
import type { ValueRange } from './sign';
import { SENTENCE_END, tokenizeText } from './tokenize';

const MAX_VALUE_DISTANCE = 8;
const BOUNDARIES = new Set([SENTENCE_END, ...MEASUREMENT_WORDS.split(',').flatMap(tokenizeText)]);
const IGNORED_UNITS = new Set(UNRELATED_UNITS.split(',').flatMap(tokenizeText));

/** Reads the numbers from token index `start` on. "190/110" is read as its systolic value. */
export function hasValueInRange(
  tokens: readonly string[],
  start: number,
  valueRanges: readonly ValueRange[],
): boolean {
  for (let index = start; index < start + MAX_VALUE_DISTANCE; index++) {
    const token = tokens[index] ?? SENTENCE_END;
    if (BOUNDARIES.has(token)) return false;
    if (IGNORED_UNITS.has(tokens[index + 1] ?? SENTENCE_END)) continue;
    const value = Number.parseFloat(token);
    if (valueRanges.some(([min, max]) => value >= min && value <= max)) return true;
  }
  return false;
}
