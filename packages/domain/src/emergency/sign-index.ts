import { buildPhraseTrie, type PhraseTrie } from './phrase-trie';
import { ABDOMEN_SIGNS } from './phrases/abdomen';
import { BRAIN_AND_EYE_SIGNS } from './phrases/brain-and-eyes';
import { NEGATIONS, PSEUDO_NEGATIONS, ROUTINE_PHRASES } from './phrases/grammar';
import { HEART_AND_LUNG_SIGNS } from './phrases/heart-and-lungs';
import { INFECTION_AND_DIABETES_SIGNS } from './phrases/infection-and-diabetes';
import { INJURY_AND_POISONING_SIGNS } from './phrases/injury-and-poisoning';
import { MENTAL_HEALTH_SIGNS } from './phrases/mental-health';
import { PREGNANCY_AND_CHILD_SIGNS } from './phrases/pregnancy-and-children';
import { SCORED_SIGNS } from './phrases/score';
import { URGENCY_SIGNS } from './phrases/urgency';
import type { Finding, PhraseList, Sign } from './sign';

export interface SignIndex {
  trie: PhraseTrie;
  findingsByPhraseList: Map<PhraseList, Set<Finding>>;
  /** Keyed by the findings of each sign's `anyOf`. */
  signsByFinding: Map<Finding, Set<Sign>>;
}

const SIGNS = [
  ...ABDOMEN_SIGNS,
  ...BRAIN_AND_EYE_SIGNS,
  ...HEART_AND_LUNG_SIGNS,
  ...INFECTION_AND_DIABETES_SIGNS,
  ...INJURY_AND_POISONING_SIGNS,
  ...MENTAL_HEALTH_SIGNS,
  ...PREGNANCY_AND_CHILD_SIGNS,
  ...SCORED_SIGNS,
  ...URGENCY_SIGNS,
];

function addToGroup<Key, Value>(groups: Map<Key, Set<Value>>, key: Key, value: Value): void {
  groups.set(key, (groups.get(key) ?? new Set<Value>()).add(value));
}

export function buildSignIndex(): SignIndex {
  const findingsByPhraseList = new Map<PhraseList, Set<Finding>>();
  const signsByFinding = new Map<Finding, Set<Sign>>();
  for (const sign of SIGNS) {
    for (const finding of sign.anyOf) addToGroup(signsByFinding, finding, sign);
    for (const finding of [...sign.anyOf, ...(sign.withAnyOf ?? [])]) {
      const phraseLists = typeof finding === 'string' ? [finding] : finding.phraseLists;
      for (const phraseList of phraseLists) addToGroup(findingsByPhraseList, phraseList, finding);
    }
  }
  const trie = buildPhraseTrie([
    ...findingsByPhraseList.keys(),
    NEGATIONS,
    PSEUDO_NEGATIONS,
    ROUTINE_PHRASES,
  ]);
  return { trie, findingsByPhraseList, signsByFinding };
}
