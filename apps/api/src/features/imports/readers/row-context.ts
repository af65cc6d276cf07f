import type { DateReader } from './values/date-reader';

export interface RowContext {
  country: string;
  dates: DateReader;
  /** Collects the causes of the row's omitted values. */
  warnings: string[];
}
