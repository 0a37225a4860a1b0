import { useMemo } from 'react';

import { createSearch, type SearchDocument } from '@/domain/search/createSearch';

/**
 * Returns the `items` that match `query`. The index is rebuilt when `items` or `getDocument`
 * changes, so both must be stable between renders.
 */
export function useSearch<Item>(
  items: readonly Item[],
  getDocument: (item: Item) => SearchDocument,
  query: string,
): readonly Item[] {
  const searchItems = useMemo(() => createSearch(items, getDocument), [items, getDocument]);
  return useMemo(() => searchItems(query), [searchItems, query]);
}
