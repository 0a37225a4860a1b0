import { type ReactElement } from 'react';

import { ChipGroup } from '@/components/ChipGroup';
import { IconButton } from '@/components/IconButton';
import { toOptions } from '@/components/options';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useContent } from '@/contexts/ContentContext';
import { useSheet } from '@/contexts/SheetContext';
import {
  QUESTION_CATEGORY_LABELS,
  type Track,
  TRACK_CATEGORIES,
  TRACK_LABELS,
  TRACKS,
} from '@/domain/questions/question';
import {
  type QuestionFilter,
  STATUS_FILTER_LABELS,
  STATUS_FILTERS,
} from '@/domain/questions/questionFilter';
import { formatCount } from '@/domain/text/formatCount';

import { STATUS_FILTER_ICONS } from './statusFilterIcons';
import { ScreenHeader } from '../common/ScreenHeader';

const TRACK_OPTIONS = toOptions(TRACKS, TRACK_LABELS);
const STATUS_OPTIONS = toOptions(STATUS_FILTERS, STATUS_FILTER_LABELS).map((option) => ({
  ...option,
  icon: STATUS_FILTER_ICONS[option.value],
}));

interface QuestionListHeaderProps {
  filter: QuestionFilter;
  query: string;
  onChangeFilter: (filter: QuestionFilter) => void;
  onChangeQuery: (query: string) => void;
}

export function QuestionListHeader({
  filter,
  query,
  onChangeFilter,
  onChangeQuery,
}: QuestionListHeaderProps): ReactElement {
  const { showActionSheet } = useSheet();
  const trackQuestions = useContent('questions').filter(({ track }) => track === filter.track);

  async function selectStatus(): Promise<void> {
    const status = await showActionSheet({
      title: 'Filter questions',
      options: STATUS_OPTIONS,
      currentValue: filter.status,
    });
    if (status) onChangeFilter({ ...filter, status });
  }

  function selectTrack(track: Track): void {
    if (track !== filter.track) onChangeFilter({ ...filter, track, category: null });
  }

  return (
    <>
      <ScreenHeader
        title="Questions"
        trailing={
          <IconButton
            icon="options-outline"
            label="Filter questions"
            variant={filter.status === 'all' ? 'outlined' : 'filled'}
            onPress={selectStatus}
          />
        }
      />
      <SegmentedControl
        label="Track"
        options={TRACK_OPTIONS}
        value={filter.track}
        onChange={selectTrack}
      />
      <SearchField
        label="Search questions"
        placeholder={`Search ${formatCount(trackQuestions.length, 'question')}`}
        value={query}
        onChangeText={onChangeQuery}
      />
      <ChipGroup
        key={filter.track}
        isScrollable
        label="Category"
        options={[
          { value: null, label: 'All' },
          ...toOptions(TRACK_CATEGORIES[filter.track], QUESTION_CATEGORY_LABELS),
        ]}
        value={filter.category}
        onChange={(category) => onChangeFilter({ ...filter, category })}
      />
    </>
  );
}
