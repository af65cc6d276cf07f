import * as v from 'valibot';
import { IdSchema, NameSchema, SearchTextSchema } from '../fields/text';
import { PageQuerySchema } from '../http/pagination';
import { PracticeSchema } from '../practices/schemas';

export const ProviderSchema = v.object({
  id: v.string(),
  name: v.string(),
  specialty: v.string(),
  practiceId: v.string(),
  subscribed: v.pipe(v.boolean(), v.description('True only while the practice subscribes too.')),
  practice: PracticeSchema,
});
export type Provider = v.InferOutput<typeof ProviderSchema>;

export const ProviderSearchSchema = v.object({
  q: SearchTextSchema,
  specialty: SearchTextSchema,
  subscribed: v.optional(v.pipe(v.boolean(), v.description('True lists subscribed only.')), false),
  practiceId: v.optional(IdSchema),
  ...PageQuerySchema.entries,
});
export type ProviderSearch = v.InferOutput<typeof ProviderSearchSchema>;

export const NewProviderSchema = v.object({
  name: NameSchema,
  specialty: NameSchema,
  subscribed: v.optional(v.boolean(), true),
});
export type NewProvider = v.InferOutput<typeof NewProviderSchema>;

export const SpecialtySchema = v.object({ name: v.string() });
