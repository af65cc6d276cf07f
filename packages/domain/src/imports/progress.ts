import * as v from 'valibot';

export const ImportProgressSchema = v.object({
  stage: v.picklist(['reading', 'matching', 'saving']),
  /** The number of rows read so far. */
  rowCount: v.number(),
  /** Of the stage. */
  percent: v.number(),
});
export type ImportProgress = v.InferOutput<typeof ImportProgressSchema>;
