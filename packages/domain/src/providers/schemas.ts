import * as v from 'valibot';
import { IdSchema, NameSchema, SearchTextSchema } from '../fields/text';
import { PageQuerySchema } from '../http/pagination';
import { VersionCheckSchema } from '../http/versioning';
import { PracticeSchema } from '../practices/schemas';

export const ProviderSchema = v.object({
  id: v.string(),
  name: v.string(),
  specialty: v.string(),
  practiceId: v.string(),
  subscribed: v.pipe(
    v.boolean(),
    v.description('True only while the provider is active and the practice subscribes too.'),
  ),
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

export const StaffProviderSchema = v.object({
  ...ProviderSchema.entries,
  subscriptionEnabled: v.pipe(
    v.boolean(),
    v.description("The provider's own `subscribed` setting."),
  ),
  active: v.boolean(),
  version: v.number(),
});
export type StaffProvider = v.InferOutput<typeof StaffProviderSchema>;

export const StaffProviderSearchSchema = v.object({
  ...v.omit(ProviderSearchSchema, ['practiceId']).entries,
  includeInactive: v.optional(v.boolean(), false),
});

export const ProviderUpdateSchema = v.object({
  name: NameSchema,
  specialty: NameSchema,
  subscribed: v.boolean(),
  active: v.boolean(),
  ...VersionCheckSchema.entries,
});
export type ProviderUpdate = v.InferOutput<typeof ProviderUpdateSchema>;

export const SpecialtySchema = v.object({ name: v.string() });
