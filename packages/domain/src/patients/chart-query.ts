import { type DateConventions, parseWrittenDate, type WrittenDate } from '../time/written-date';

export interface ChartQuery {
  /** The words before the birth date. */
  nameText: string;
  birthDate: WrittenDate;
}

/** Splits a search such as "reyes Jan 2 2015" at the birth date that ends it. */
export function parseChartQuery(query: string, conventions: DateConventions): ChartQuery {
  const words = query.split(/\s+/);
  for (const index of words.keys()) {
    const dateText = words.slice(index).join(' ');
    const birthDate = parseWrittenDate(dateText, conventions);
    // Unseparated digits that form no date are a record number, not a mistake.
    const isMistyped = birthDate.status === 'impossible' && /\D/.test(dateText);
    if (birthDate.status === 'valid' || isMistyped) {
      return { nameText: words.slice(0, index).join(' '), birthDate };
    }
  }
  return { nameText: query, birthDate: { status: 'unrecognized' } };
}
