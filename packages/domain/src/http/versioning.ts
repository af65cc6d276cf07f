import * as v from 'valibot';

export const VersionCheckSchema = v.object({
  expectedVersion: v.pipe(
    v.number(),
    v.description('The `version` that was read. The request is refused if it has changed since.'),
  ),
});
export type VersionCheck = v.InferOutput<typeof VersionCheckSchema>;
