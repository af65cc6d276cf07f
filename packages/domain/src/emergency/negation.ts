import type { Mention } from './phrase-trie';
import { CLAUSE_STARTERS, LIST_CONJUNCTIONS, NEGATIONS, ROUTINE_PHRASES } from './phrases/grammar';
import { SENTENCE_END, tokenizeText } from './tokenize';

const NEGATED_TOKEN_COUNT = 3;
const MAX_NEGATED_LIST_TOKEN_COUNT = 16;
const CLAUSE_BOUNDARIES = new Set([
  SENTENCE_END,
  ...CLAUSE_STARTERS.split(',').flatMap(tokenizeText),
]);

/** A negation covers the next few words, or a whole list such as "no fever, chills or rash". */
function findNegationEnd(tokens: readonly string[], start: number): number {
  const following = tokens.slice(start, start + MAX_NEGATED_LIST_TOKEN_COUNT);
  let length = NEGATED_TOKEN_COUNT;
  for (const [offset, token] of following.entries()) {
    if (CLAUSE_BOUNDARIES.has(token)) return start + Math.min(length, offset);
    if (token === ',') length = Math.min(length, offset);
    if (LIST_CONJUNCTIONS.includes(token)) length = offset + 1 + NEGATED_TOKEN_COUNT;
  }
  return start + length;
}

/** Drops the mentions that start under a negation or inside a routine phrase. */
export function filterAffirmedMentions(
  mentions: readonly Mention[],
  tokens: readonly string[],
): Mention[] {
  // A negation that starts a longer phrase ("not sure", "not moving") negates nothing.
  const pseudoNegationStarts = new Set(
    mentions
      .filter(({ phraseList, start, end }) => phraseList !== NEGATIONS && end - start > 1)
      .map(({ start }) => start),
  );
  const isExcluded = tokens.map(() => false);
  for (const { phraseList, start, end } of mentions) {
    if (phraseList === ROUTINE_PHRASES) isExcluded.fill(true, start, end);
    if (phraseList === NEGATIONS && !pseudoNegationStarts.has(start)) {
      isExcluded.fill(true, end, findNegationEnd(tokens, end));
    }
  }
  return mentions.filter(({ start }) => !isExcluded[start]);
}
