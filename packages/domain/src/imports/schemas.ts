import * as v from 'valibot';

const RowIssueSchema = v.object({ row: v.number(), reason: v.string() });
export type RowIssue = v.InferOutput<typeof RowIssueSchema>;

export const ImportResultSchema = v.object({
  created: v.number(),
  updated: v.number(),
  unchanged: v.number(),
  skipped: v.number(),
  rejected: v.array(RowIssueSchema),
});
export type ImportResult = v.InferOutput<typeof ImportResultSchema>;
