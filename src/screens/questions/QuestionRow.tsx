import { type ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { useCanAccess } from '@/contexts/PremiumContext';
import { type Question, QUESTION_CATEGORY_LABELS } from '@/domain/questions/question';
import { type QuestionStatus } from '@/domain/questions/questionStatus';
import { joinDetails } from '@/domain/text/joinDetails';
import { useRootNavigation } from '@/navigation/routes';

import { RATING_BADGES } from './ratingBadges';
import { StatusDot } from './StatusDot';

const MAX_LINE_COUNT = 3;
const ICON_SIZE = 18;

interface QuestionRowProps {
  question: Question;
  status: QuestionStatus;
  /** The ids of the row's list, which "Next question" follows. */
  sequenceIds?: string[];
}

function getProgressLabel({ seen, rating }: QuestionStatus): string {
  if (rating) return RATING_BADGES[rating].label;
  return seen ? 'Seen' : 'Unseen';
}

function renderTrailingIcon({ bookmarked }: QuestionStatus, isLocked: boolean): ReactElement {
  if (isLocked) return <Icon name="lock-closed" size={ICON_SIZE} color="secondary" />;
  if (bookmarked) return <Icon name="bookmark" size={ICON_SIZE} />;
  return <Icon name="chevron-forward" size={ICON_SIZE} color="secondary" />;
}

export function QuestionRow({ question, status, sequenceIds }: QuestionRowProps): ReactElement {
  const navigation = useRootNavigation();
  const canAccess = useCanAccess();
  const isLocked = !canAccess(question);

  return (
    <ListItem
      title={question.prompt}
      subtitle={joinDetails(
        QUESTION_CATEGORY_LABELS[question.category],
        (status.seen || !isLocked) && getProgressLabel(status),
        status.bookmarked && 'Bookmarked',
        isLocked && 'Premium',
      )}
      maxLineCount={MAX_LINE_COUNT}
      leading={<StatusDot status={status} />}
      trailing={renderTrailingIcon(status, isLocked)}
      trailingIcon={null}
      onPress={() => navigation.navigate('Question', { questionId: question.id, sequenceIds })}
    />
  );
}
