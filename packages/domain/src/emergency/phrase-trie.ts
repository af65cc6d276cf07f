import type { PhraseList } from './sign';
import { tokenizeText } from './tokenize';

export interface PhraseTrie {
  children: Map<string, PhraseTrie>;
  /** The lists that have a phrase ending at this node. */
  phraseLists: PhraseList[];
}

/** `start` and `end` are token indexes. `end` is exclusive. */
export interface Mention {
  phraseList: PhraseList;
  start: number;
  end: number;
}

function createNode(): PhraseTrie {
  return { children: new Map(), phraseLists: [] };
}

export function buildPhraseTrie(phraseLists: readonly PhraseList[]): PhraseTrie {
  const root = createNode();
  for (const phraseList of phraseLists) {
    for (const phrase of phraseList.split(',')) {
      let node = root;
      for (const token of tokenizeText(phrase.toLowerCase())) {
        const child = node.children.get(token) ?? createNode();
        node.children.set(token, child);
        node = child;
      }
      node.phraseLists.push(phraseList);
    }
  }
  return root;
}

/** Returns every occurrence of every phrase, ordered by `start`. */
export function findMentions(trie: PhraseTrie, tokens: readonly string[]): Mention[] {
  const mentions: Mention[] = [];
  tokens.forEach((token, start) => {
    let node = trie.children.get(token);
    for (let end = start + 1; node; end++) {
      for (const phraseList of node.phraseLists) mentions.push({ phraseList, start, end });
      node = node.children.get(tokens[end] ?? '');
    }
  });
  return mentions;
}
