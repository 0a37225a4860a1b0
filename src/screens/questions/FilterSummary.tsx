import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Layout';
import { TextButton } from '@/components/TextButton';
import { QUESTION_CATEGORY_LABELS } from '@/domain/questions/question';
import { type QuestionFilter, STATUS_FILTER_LABELS } from '@/domain/questions/questionFilter';
import { formatCount } from '@/domain/text/formatCount';
import { joinDetails } from '@/domain/text/joinDetails';

interface FilterSummaryProps {
  filter: QuestionFilter;
  questionCount: number;
  onClear: () => void;
}

export function FilterSummary({
  filter: { category, status },
  questionCount,
  onClear,
}: FilterSummaryProps): ReactElement {
  return (
    <Row>
      <AppText variant="caption" color="secondary" isFlexible>
        {joinDetails(
          formatCount(questionCount, 'question'),
          category && QUESTION_CATEGORY_LABELS[category],
          status !== 'all' && STATUS_FILTER_LABELS[status],
        )}
      </AppText>
      <TextButton label="Show all" onPress={onClear} />
    </Row>
  );
}
