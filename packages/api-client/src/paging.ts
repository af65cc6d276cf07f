import type { Page } from '@portal/domain';

/** The infinite-query options of every `{items, nextCursor}` list. */
export const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Item>(lastPage: Page<Item>) => lastPage.nextCursor,
};
