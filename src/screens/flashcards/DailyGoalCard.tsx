import { type ReactElement } from 'react';

import { HeroCard } from '@/components/HeroCard';
import { HeroHeading } from '@/components/HeroHeading';
import { Row } from '@/components/Layout';
import { ProgressRing } from '@/components/ProgressRing';
import { type FlashcardStatus, useFlashcardStatus } from '@/hooks/useFlashcards';
import { useRootNavigation } from '@/navigation/routes';

function getCaption({ reviewedToday, remainingGoal, getDeckStatus }: FlashcardStatus): string {
  const { dueCards, newCards } = getDeckStatus();
  if (remainingGoal === 0)
    return dueCards.length > 0 ? `Goal reached · ${dueCards.length} still due` : 'Goal reached';
  if (dueCards.length + newCards.length === 0) return "You're all caught up";
  return reviewedToday === 0
    ? "Tap to start today's review"
    : `${remainingGoal} more to reach your goal`;
}

export function DailyGoalCard(): ReactElement | null {
  const navigation = useRootNavigation();
  const status = useFlashcardStatus();
  if (!status) return null;

  const { reviewedToday, dailyGoal } = status;
  const title = `${reviewedToday} of ${dailyGoal} cards`;
  const caption = getCaption(status);
  return (
    <HeroCard
      action={{
        label: `Today, ${title}, ${caption}`,
        onPress: () => navigation.navigate('Review'),
      }}
    >
      <Row>
        <HeroHeading label="Today" title={title} caption={caption} />
        <ProgressRing count={reviewedToday} total={dailyGoal} zeroIcon="play" />
      </Row>
    </HeroCard>
  );
}
