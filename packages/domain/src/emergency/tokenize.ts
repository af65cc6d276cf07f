import { FILLER_WORDS, WORD_VARIANTS } from './phrases/grammar';

export const SENTENCE_END = '.';

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f]|['`´‘’\u00ad\u200b]/g;
const SENTENCE_PUNCTUATION = /[!?;]|\n\r?\n/g;
const INABILITY =
  /\b(?:can not|cant seem|could not|(?:not|isnt|wasnt|havent|hasnt)(?: been)? able)\b/g;
const SPOKEN_FRACTION = /(\d)s? ?(?:over|sobre|con|\/) ?(?=\d)/g;
/** "196/112" is a blood pressure wherever its label is. */
const UNLABELED_BLOOD_PRESSURE = /\b[12]\d\d\/1\d\d\b/g;
const GLUCOSE_UNIT = /mg\/dl/g;
const TOKEN = /[a-z]+|\d+(?:[./:]\d+)*|[.,]/g;
const LINE_BREAK_BEFORE_CAPITAL = /\n(?=[A-Z][^A-Z]|[-*•])/g;
const SUFFIX = /(?:in[gs]?|ed|e?ly|ness|[aeo]s?|s)$/;
/** Shorter stems collide: "note" would become "not". */
const MIN_STEM_LENGTH = 4;

const FILLERS = new Set(FILLER_WORDS.split(/,\s*/));
const CANONICAL_WORDS = new Map(
  Object.entries(WORD_VARIANTS).flatMap(([word, variants]) =>
    variants.split(/,\s*/).map((variant) => [variant, word] as const),
  ),
);

function stemWord(word: string): string {
  if (word.length < MIN_STEM_LENGTH) return word;
  const stem = word.replace(SUFFIX, '');
  if (stem.length >= MIN_STEM_LENGTH) return stem;
  return word.endsWith('s') ? word.slice(0, -1) : word;
}

/** Reduces a message or a phrase to word stems, numbers, commas and sentence ends. */
export function tokenizeText(text: string): string[] {
  const words = text
    .replace(LINE_BREAK_BEFORE_CAPITAL, SENTENCE_END)
    .replace(SENTENCE_PUNCTUATION, SENTENCE_END)
    .normalize('NFD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(INABILITY, 'cant')
    .replace(SPOKEN_FRACTION, '$1/')
    .replace(UNLABELED_BLOOD_PRESSURE, 'bp $&')
    .replace(GLUCOSE_UNIT, 'mgdl')
    .match(TOKEN);
  return (words ?? [])
    .filter((word) => !FILLERS.has(word))
    .map((word) => stemWord(CANONICAL_WORDS.get(word) ?? word));
}
