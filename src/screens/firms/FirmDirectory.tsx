import { type ReactElement, useState } from 'react';

import { ChipGroup } from '@/components/ChipGroup';
import { NoResults } from '@/components/NoResults';
import { toOptions } from '@/components/options';
import { SearchField } from '@/components/SearchField';
import { FIRM_CATEGORIES, FIRM_CATEGORY_LABELS, type FirmCategory } from '@/domain/firms/firm';
import { useFirmDirectory } from '@/hooks/useFirms';
import { useTrackedFirmIds } from '@/hooks/usePipeline';

import { DirectoryList } from './DirectoryList';
import { FirmRow } from './FirmRow';
import { useDirectoryNotice } from './useDirectoryNotice';

const CATEGORY_OPTIONS = [
  { value: null, label: 'All' },
  ...toOptions(FIRM_CATEGORIES, FIRM_CATEGORY_LABELS),
];

export function FirmDirectory(): ReactElement | null {
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<FirmCategory | null>(null);
  const firms = useFirmDirectory(query, category);
  const trackedFirmIds = useTrackedFirmIds();
  const notice = useDirectoryNotice();
  if (!firms || !trackedFirmIds) return null;

  function clearFilters(): void {
    setQuery('');
    setCategory(null);
  }

  return (
    <DirectoryList
      controls={
        <>
          <SearchField
            label="Search firms"
            placeholder="Name, city or strategy"
            value={query}
            onChangeText={setQuery}
          />
          <ChipGroup
            isScrollable
            label="Category"
            options={CATEGORY_OPTIONS}
            value={category}
            onChange={setCategory}
          />
        </>
      }
      items={firms}
      filterKey={`${category}:${query}`}
      renderItem={(firm) => <FirmRow firm={firm} isTracked={trackedFirmIds.has(firm.id)} />}
      emptyState={
        <NoResults
          itemsName="firms"
          query={query}
          filterLabel={category ? FIRM_CATEGORY_LABELS[category] : undefined}
          onClear={clearFilters}
        />
      }
      footnote={notice}
    />
  );
}
