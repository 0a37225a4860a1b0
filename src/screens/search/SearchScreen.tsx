import { type ReactElement, useDeferredValue, useState } from 'react';

import { ScrollScreen } from '@/components/ScrollScreen';
import { SearchField } from '@/components/SearchField';

import { SearchResults } from './SearchResults';
import { ScreenHeader } from '../common/ScreenHeader';

export function SearchScreen(): ReactElement {
  const [query, setQuery] = useState('');
  // The typed character shows at once, and the five groups of results follow.
  const deferredQuery = useDeferredValue(query);

  return (
    <ScrollScreen
      header={
        <>
          <ScreenHeader title="Search" />
          <SearchField
            autoFocus
            label="Search everything"
            placeholder="A topic, firm or person"
            value={query}
            onChangeText={setQuery}
          />
        </>
      }
    >
      <SearchResults query={deferredQuery} onChangeQuery={setQuery} />
    </ScrollScreen>
  );
}
