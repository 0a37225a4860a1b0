import { useCallback } from 'react';

import { useCanAccess } from '@/contexts/PremiumContext';
import { type GatedContent } from '@/domain/premium/canAccessContent';
import { restrictSearchDocument } from '@/domain/premium/restrictSearchDocument';
import { type SearchDocument } from '@/domain/search/createSearch';

import { useSearch } from './useSearch';

/** Like `useSearch`, but a locked item matches by its title alone. */
export function useContentSearch<Item extends GatedContent>(
  items: readonly Item[],
  getDocument: (item: Item) => SearchDocument,
  query: string,
): readonly Item[] {
  const canAccess = useCanAccess();
  const getAccessibleDocument = useCallback(
    (item: Item) => restrictSearchDocument(getDocument(item), canAccess(item)),
    [canAccess, getDocument],
  );
  return useSearch(items, getAccessibleDocument, query);
}
