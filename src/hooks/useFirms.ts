import { useContent } from '@/contexts/ContentContext';
import {
  type Firm,
  type FirmCategory,
  getFirmNameDocument,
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

/** Lists the firms in `category`: name matches by relevance, then the rest with target segments first. */
export function useFirmDirectory(
  query: string,
  category: FirmCategory | null,
): readonly Firm[] | undefined {
  const targetCategories = usePreferences()?.targetCategories;
  const firms = useContent('firms');
  const matches = new Set(useSearch(firms, getFirmSearchDocument, query));
  const nameMatches = useSearch(firms, getFirmNameDocument, query);
  if (!targetCategories) return undefined;

  const rankedFirms = new Set([
    ...(query.trim() === '' ? [] : nameMatches),
    ...sortTargetsFirst(firms, targetCategories),
  ]);
  return [...rankedFirms].filter(
    (firm) => matches.has(firm) && (category === null || firm.category === category),
  );
}
