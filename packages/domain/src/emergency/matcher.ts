import memoizeOne from 'memoize-one';
import { filterAffirmedMentions } from './negation';
import { findMentions, type Mention } from './phrase-trie';
import { SCORE_THRESHOLD } from './phrases/score';
import { UNCONDITIONAL_PHRASES } from './phrases/urgency';
import { hasValueInRange } from './readings';
import type { Finding, PhraseList, Sign } from './sign';
import { buildSignIndex, type SignIndex } from './sign-index';
import { SENTENCE_END, tokenizeText } from './tokenize';

/** The most tokens between two phrases of one finding. Filler words are not tokens. */
const MAX_NEARBY_GAP = 6;
const NON_LETTERS = /[^a-z]+/g;

/** Built on first use, which keeps it out of the app's start-up. */
const getSignIndex = memoizeOne(buildSignIndex);

function collectFindings(
  index: SignIndex,
  mentions: readonly Mention[],
  tokens: readonly string[],
): Set<Finding> {
  const findings = new Set<Finding>();
  const latestEnds = new Map<PhraseList, number>();

  function isMentionedNear(phraseList: PhraseList, { start }: Mention): boolean {
    const end = latestEnds.get(phraseList);
    if (end === undefined || start - end > MAX_NEARBY_GAP) return false;
    return !tokens.slice(end, start).includes(SENTENCE_END);
  }

  function isCompletedBy(finding: Finding, mention: Mention): boolean {
    if (typeof finding === 'string') return true;
    if (finding.valueRanges) return hasValueInRange(tokens, mention.end, finding.valueRanges);
    return finding.phraseLists.every((phraseList) => isMentionedNear(phraseList, mention));
  }

  for (const mention of mentions) {
    latestEnds.set(mention.phraseList, mention.end);
    for (const finding of index.findingsByPhraseList.get(mention.phraseList) ?? []) {
      if (isCompletedBy(finding, mention)) findings.add(finding);
    }
  }
  return findings;
}

function findMatchingSigns(index: SignIndex, findings: ReadonlySet<Finding>): Sign[] {
  const candidates = new Set(
    [...findings].flatMap((finding) => [...(index.signsByFinding.get(finding) ?? [])]),
  );
  return [...candidates].filter(
    ({ withAnyOf }) => withAnyOf?.some((finding) => findings.has(finding)) ?? true,
  );
}

/** Takes time linear in the length of `body`: every look-ahead and look-behind is bounded. */
export function isPossibleEmergency(body: string): boolean {
  const plainText = body.toLowerCase().replace(NON_LETTERS, ' ');
  if (UNCONDITIONAL_PHRASES.some((phrase) => plainText.includes(phrase))) return true;

  const tokens = tokenizeText(body);
  const index = getSignIndex();
  const mentions = findMentions(index.trie, tokens);
  const findings = collectFindings(index, filterAffirmedMentions(mentions, tokens), tokens);
  const signs = findMatchingSigns(index, findings);
  if (signs.some(({ points }) => points === undefined)) return true;
  return signs.reduce((score, { points = 0 }) => score + points, 0) >= SCORE_THRESHOLD;
}
