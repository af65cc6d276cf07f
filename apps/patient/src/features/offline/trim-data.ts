import { createPageSchema, type Page } from '@portal/domain';
import * as v from 'valibot';
import { MAX_CACHE_ENTRY_BYTES, measureJsonBytes } from '../../storage/budgets';

/** The API's default page. One sync then replaces every saved item, retracted ones included. */
export const MAX_SAVED_ITEM_COUNT = 30;

const PageSchema = createPageSchema(v.unknown());
const InfiniteDataSchema = v.object({ pages: v.looseTuple([PageSchema]) });

/** A shortened page loses its cursor, which would skip the removed items. */
function trimPage(page: Page<unknown>, itemCount: number): Page<unknown> {
  if (page.items.length <= itemCount) return page;
  return { items: page.items.slice(0, itemCount), nextCursor: null };
}

function limitItems(data: unknown, itemCount: number): unknown {
  if (v.is(PageSchema, data)) return trimPage(data, itemCount);
  if (!v.is(InfiniteDataSchema, data)) return data;
  return { pages: [trimPage(data.pages[0], itemCount)], pageParams: [undefined] };
}

/** Shortens a paged list or a message history to the leading items that fit one cache entry. */
export function trimData(data: unknown, itemCount = MAX_SAVED_ITEM_COUNT): unknown {
  const trimmedData = limitItems(data, itemCount);
  if (itemCount === 1 || measureJsonBytes(trimmedData) <= MAX_CACHE_ENTRY_BYTES) return trimmedData;
  return trimData(data, Math.floor(itemCount / 2));
}
