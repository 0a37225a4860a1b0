import { type ReactElement, useState } from 'react';

import { FirmLogo } from '@/components/FirmLogo';
import { ListItem } from '@/components/ListItem';
import { NoResults } from '@/components/NoResults';
import { SearchField } from '@/components/SearchField';
import { useContent } from '@/contexts/ContentContext';
import { getHeadhunterSearchDocument } from '@/domain/firms/headhunter';
import { joinDetails } from '@/domain/text/joinDetails';
import { useSearch } from '@/hooks/useSearch';
import { useRootNavigation } from '@/navigation/routes';

import { DirectoryList } from './DirectoryList';

export function HeadhunterDirectory(): ReactElement {
  const navigation = useRootNavigation();
  const [query, setQuery] = useState('');
  const headhunters = useSearch(useContent('headhunters'), getHeadhunterSearchDocument, query);

  return (
    <DirectoryList
      controls={
        <SearchField
          label="Search headhunters"
          placeholder="Name, region or fund"
          value={query}
          onChangeText={setQuery}
        />
      }
      items={headhunters}
      filterKey={query}
      renderItem={({ id, name, region, coverage }) => (
        <ListItem
          title={name}
          subtitle={joinDetails(region, coverage.join(', '))}
          maxLineCount={2}
          leading={<FirmLogo name={name} />}
          onPress={() => navigation.navigate('Headhunter', { headhunterId: id })}
        />
      )}
      emptyState={<NoResults itemsName="headhunters" query={query} onClear={() => setQuery('')} />}
      footnote="Coverage changes from year to year. Hurdle is not affiliated with any search firm."
    />
  );
}
