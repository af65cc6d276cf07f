const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;

function foldText(text: string): string {
  return text.normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, '').toLowerCase();
}

/** Whether every word of `searchText` occurs in `text`, ignoring case, accents and apostrophes. */
export function containsEveryWord(text: string, searchText: string): boolean {
  const foldedText = foldText(text);
  return foldText(searchText)
    .split(/[\s,]+/)
    .every((word) => foldedText.includes(word));
}
