import { pipeline, Readable } from 'node:stream';
import { stringify } from 'csv-stringify';
import * as v from 'valibot';

/** Spread this into a route whose handler returns `createCsvStream`. */
export const CSV_RESPONSE = { response: v.instance(Readable), responseMediaType: 'text/csv' };

/** Maps each header to the function that reads its cell. */
export type CsvColumns<Row> = Record<string, (row: Row) => string | number | null | undefined>;

/** Reads `rows` only as fast as the result is consumed. Text never runs as a formula. */
export function createCsvStream<Row>(
  columns: CsvColumns<Row>,
  rows: Iterable<Row> | AsyncIterable<Row>,
): Readable {
  async function* generateRecords() {
    for await (const row of rows) yield Object.values(columns).map((getCell) => getCell(row));
  }
  const stringifier = stringify({
    columns: Object.keys(columns),
    header: true,
    // Without a byte order mark, Excel does not read the file as UTF-8.
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
  });
  // An error destroys the returned stream, so its consumer receives it.
  return pipeline(Readable.from(generateRecords()), stringifier, () => undefined);
}
