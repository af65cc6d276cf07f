import { and, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

const TRIGRAM_LENGTH = 3;

/** Lowercases and drops accents, periods and apostrophes. Defined in the first migration. */
export function foldText(text: SQLWrapper | string): SQL<string> {
  return sql<string>`fold_text(${text})`;
}

/** `searchText` must be folded, start with a space and have a trigram index. */
export function containsEveryWord(searchText: SQLWrapper, query: string): SQL | undefined {
  const words = query.split(/[\s,-]+/).filter((word) => word !== '');
  return and(
    ...words.map((word) => {
      const literal = word.replace(/[\\%_]/g, '\\$&');
      // The index can serve a word shorter than a trigram only as the start of a word.
      const pattern = word.length < TRIGRAM_LENGTH ? `% ${literal}%` : `%${literal}%`;
      return sql`${searchText} like ${foldText(pattern)}`;
    }),
  );
}
