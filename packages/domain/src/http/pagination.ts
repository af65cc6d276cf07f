import * as v from 'valibot';
import { createIntegerSchema } from '../fields/numbers';
import { createTextSchema } from '../fields/text';

export const MAX_PAGE_SIZE = 100;
const DEFAULT_PAGE_SIZE = 30;

export const PageQuerySchema = v.object({
  cursor: v.optional(
    v.pipe(createTextSchema(4096), v.description('The `nextCursor` of the previous page.')),
  ),
  limit: v.optional(createIntegerSchema(1, MAX_PAGE_SIZE), DEFAULT_PAGE_SIZE),
});
export type PageQuery = v.InferOutput<typeof PageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends v.GenericSchema>(itemSchema: ItemSchema) {
  return v.object({ items: v.array(itemSchema), nextCursor: v.nullable(v.string()) });
}
