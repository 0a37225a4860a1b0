import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { GroupedList } from '@/components/GroupedList';
import { Screen } from '@/components/Screen';
import { createQuestionFilter, filterQuestions } from '@/domain/questions/questionFilter';
import { useQuestionSearch, useQuestionStatuses } from '@/hooks/useQuestions';
import { type ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/spacing';

import { FilterSummary } from './FilterSummary';
import { QuestionListEmptyState } from './QuestionListEmptyState';
import { QuestionListHeader } from './QuestionListHeader';
import { QuestionRow } from './QuestionRow';

export function QuestionListScreen({
  navigation,
  route,
}: ScreenProps<'Questions'>): ReactElement | null {
  const [filter, setFilter] = useState(() => createQuestionFilter(route.params));
  const [query, setQuery] = useState('');
  const matches = useQuestionSearch(query);
  const getStatus = useQuestionStatuses();
  if (!getStatus) return null;

  const { track, category, status } = filter;
  const questions = filterQuestions(matches, filter, getStatus);
  const sequenceIds = questions.map(({ id }) => id);
  const isSearching = query.trim() !== '';
  const isFiltered = isSearching || category !== null || status !== 'all';
  // The footer would cover search results above the keyboard, or the action of an empty state.
  const hasFooter = !isSearching && questions.length > 0;

  function clearFilters(): void {
    setQuery('');
    setFilter(createQuestionFilter({ track }));
  }

  function openMockSetup(): void {
    navigation.navigate('MockSetup', category ? { category } : { track });
  }

  return (
    <Screen
      header={
        <QuestionListHeader
          filter={filter}
          query={query}
          onChangeFilter={setFilter}
          onChangeQuery={setQuery}
        />
      }
      footer={
        hasFooter && <Button icon="play" label="Start mock interview" onPress={openMockSetup} />
      }
    >
      <GroupedList
        items={questions}
        filterKey={`${track}:${category}:${status}:${query}`}
        bottomPadding={hasFooter ? spacing.lg : undefined}
        header={
          isFiltered && questions.length > 0 ? (
            <FilterSummary
              filter={filter}
              questionCount={questions.length}
              onClear={clearFilters}
            />
          ) : null
        }
        renderItem={(question) => (
          <QuestionRow
            question={question}
            status={getStatus(question.id)}
            sequenceIds={sequenceIds}
          />
        )}
        emptyState={<QuestionListEmptyState filter={filter} query={query} onClear={clearFilters} />}
      />
    </Screen>
  );
}
