import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Layout';
import { ToneButton } from '@/components/ToneButton';
import { type Rating, RATINGS } from '@/domain/questions/questionProgress';
import { useHaptics } from '@/hooks/useHaptics';
import { useUpdateQuestionProgress } from '@/hooks/useQuestions';

import { RATING_BADGES } from './ratingBadges';

interface RatingButtonsProps {
  questionId: string;
  caption: string;
  value: Rating | null;
  onSaved?: (rating: Rating) => void;
}

/** Saves a rating as soon as it is pressed. */
export function RatingButtons({
  questionId,
  caption,
  value,
  onSaved,
}: RatingButtonsProps): ReactElement {
  const updateProgress = useUpdateQuestionProgress();
  const playFeedback = useHaptics();

  async function saveRating(rating: Rating): Promise<void> {
    playFeedback('impact');
    const { isSaved } = await updateProgress({ id: questionId, rating });
    if (isSaved) onSaved?.(rating);
  }

  return (
    <>
      <AppText variant="caption" color="secondary" align="center" maxFontSizeMultiplier={1.3}>
        {caption}
      </AppText>
      <Row role="radiogroup" aria-label="Rating" gap="sm" align="stretch">
        {RATINGS.map((rating) => (
          <ToneButton
            key={rating}
            {...RATING_BADGES[rating]}
            isSelected={rating === value}
            onPress={() => saveRating(rating)}
          />
        ))}
      </Row>
    </>
  );
}
