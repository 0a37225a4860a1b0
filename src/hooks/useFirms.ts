import { useMemo } from 'react';

import { useContent } from '@/contexts/ContentContext';
import {
  type Firm,
  type FirmCategory,
  getFirmSearchDocument,
  sortTargetsFirst,
} from '@/domain/firms/firm';
import { type Headhunter } from '@/domain/firms/headhunter';

import { useSearch } from './useSearch';
import { usePreferences } from './useSettings';

export function useFirm(firmId: string | null): Firm | undefined {
  return useContent('firms').find((firm) => firm.id === firmId);
}

export function useHeadhunter(headhunterId: string | null): Headhunter | undefined {
  return useContent('headhunters').find((headhunter) => headhunter.id === headhunterId);
}

/** Lists the firms in `category`: by relevance for a `query`, and otherwise target segments first. */
export function useFirmDirectory(
  query: string,
  category: FirmCategory | null,
): readonly Firm[] | undefined {
  const targetCategories = usePreferences()?.targetCategories;
  const matches = useSearch(useContent('firms'), getFirmSearchDocument, query);
  const isSearching = query.trim() !== '';

  return useMemo(() => {
    if (category) return matches.filter((firm) => firm.category === category);
    return isSearching ? matches : targetCategories && sortTargetsFirst(matches, targetCategories);
  }, [matches, category, isSearching, targetCategories]);
}
