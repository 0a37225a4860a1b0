import { type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { NoResults } from '@/components/NoResults';
import { QUESTION_CATEGORY_LABELS, TRACK_LABELS } from '@/domain/questions/question';
import {
  type QuestionFilter,
  STATUS_FILTER_LABELS,
  type StatusFilter,
} from '@/domain/questions/questionFilter';

import { STATUS_FILTER_ICONS } from './statusFilterIcons';

interface QuestionListEmptyStateProps {
  filter: QuestionFilter;
  query: string;
  onClear: () => void;
}

function getEmptyMessage(status: StatusFilter, scope: string): string {
  switch (status) {
    case 'all':
      return `No questions in ${scope} yet.`;
    case 'unseen':
      return `You've seen every question in ${scope}.`;
    case 'bookmarked':
      return `No bookmarks in ${scope}. Tap the bookmark on a question to keep it here.`;
    case 'weak':
      return `Nothing marked weak in ${scope}. Answers you rate Weak show up here.`;
  }
}

export function QuestionListEmptyState({
  filter: { track, category, status },
  query,
  onClear,
}: QuestionListEmptyStateProps): ReactElement {
  const scope = category ? QUESTION_CATEGORY_LABELS[category] : TRACK_LABELS[track];

  if (query.trim() !== '') {
    const statusLabel = STATUS_FILTER_LABELS[status].toLowerCase();
    return (
      <NoResults
        itemsName="questions"
        query={query}
        filterLabel={status === 'all' ? scope : `${scope} (${statusLabel})`}
        onClear={onClear}
      />
    );
  }

  return (
    <EmptyState
      icon={STATUS_FILTER_ICONS[status]}
      message={getEmptyMessage(status, scope)}
      action={{ label: 'Show all questions', onPress: onClear }}
    />
  );
}
