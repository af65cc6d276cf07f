import type { ProviderSearch } from '@portal/domain';

export type DirectoryFilters = Partial<Pick<ProviderSearch, 'q' | 'specialty' | 'subscribed'>>;

export const UNFILTERED_SEARCH: DirectoryFilters = { q: '', subscribed: false };
