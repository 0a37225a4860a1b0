import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StatStrip } from '@/components/StatStrip';
import { buildReviewQueue } from '@/domain/flashcards/reviewQueue';
import { formatCount } from '@/domain/text/formatCount';
import { type DeckStatus, type FlashcardStatus } from '@/hooks/useFlashcards';
import { useRootNavigation } from '@/navigation/routes';

import { LockedCardsRow } from './LockedCardsRow';

interface ReviewCompletionProps {
  header: ReactNode;
  status: FlashcardStatus;
  deckStatus: DeckStatus;
  onContinue: () => void;
  onReviewMissed: () => void;
}

export function ReviewCompletion({
  header,
  status,
  deckStatus,
  onContinue,
  onReviewMissed,
}: ReviewCompletionProps): ReactElement {
  const navigation = useRootNavigation();
  const { dueCards, missedCards, newCards, lockedCount } = deckStatus;
  const isGoalReached = status.remainingGoal === 0;
  const hasCardsInOtherDecks =
    buildReviewQueue(status.getDeckStatus(), status.remainingGoal).length > 0;

  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          {dueCards.length > 0 && (
            <Button
              variant="secondary"
              label={`Continue with ${formatCount(dueCards.length, 'due card')}`}
              onPress={onContinue}
            />
          )}
          {hasCardsInOtherDecks && (
            <Button
              variant="secondary"
              label="Continue with other decks"
              onPress={() => navigation.replace('Review')}
            />
          )}
          {missedCards.length > 0 && (
            <Button
              variant="secondary"
              label={`Go over ${formatCount(missedCards.length, 'missed card')}`}
              onPress={onReviewMissed}
            />
          )}
          <Button label="Done" onPress={navigation.goBack} />
        </>
      }
    >
      <Animated.View entering={FadeInDown} style={styles.message}>
        <EmptyState
          icon="checkmark"
          tone="success"
          title={isGoalReached ? 'Goal reached' : 'All caught up'}
          message={
            isGoalReached
              ? "That's today's review done. Your goal resets at midnight."
              : 'Nothing else is due here today.'
          }
        />
      </Animated.View>
      {status.reviewedToday > 0 && (
        <StatStrip
          stats={[
            { label: 'Reviewed', value: status.reviewedToday },
            { label: 'Missed', value: status.getDeckStatus().missedCards.length },
            { label: 'Day streak', value: status.streakDays },
          ]}
        />
      )}
      {newCards.length === 0 && <LockedCardsRow lockedCount={lockedCount} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1 },
});
