import { type ReactElement } from 'react';

import { EmptyState } from './EmptyState';

interface NoResultsProps {
  /** What was searched, in the plural: `firms`. */
  itemsName: string;
  query: string;
  /** The label of the active filter, if there is one. */
  filterLabel?: string;
  onClear: () => void;
}

export function NoResults({
  itemsName,
  query,
  filterLabel,
  onClear,
}: NoResultsProps): ReactElement {
  const scope = filterLabel === undefined ? '' : ` in ${filterLabel}`;
  return (
    <EmptyState
      icon="search-outline"
      message={`No ${itemsName} match “${query.trim()}”${scope}.`}
      action={{ label: `Show all ${itemsName}`, onPress: onClear }}
    />
  );
}
