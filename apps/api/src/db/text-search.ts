import { and, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

const TRIGRAM_LENGTH = 3;

/** Lowercases and drops accents, periods and apostrophes. Defined in the first migration. */
export function foldText(text: SQLWrapper | string): SQL<string> {
  return sql<string>`fold_text(${text})`;
}

/** Returns a LIKE pattern for each word of `query`. Each must pass through `foldText`. */
export function buildWordPatterns(query: string): string[] {
  const words = query.split(/[\s,-]+/).filter((word) => word !== '');
  return words.map((word) => {
    const literal = word.replace(/[\\%_]/g, '\\$&');
    const foldedLength = word.replace(/[.'’]/g, '').length;
    // The index can serve a word shorter than a trigram only as the start of a word.
    return foldedLength < TRIGRAM_LENGTH ? `% ${literal}%` : `%${literal}%`;
  });
}

/** `searchText` must be folded, start with a space and have a trigram index. */
export function containsEveryWord(searchText: SQLWrapper, query: string): SQL | undefined {
  return and(
    ...buildWordPatterns(query).map((pattern) => sql`${searchText} like ${foldText(pattern)}`),
  );
}
