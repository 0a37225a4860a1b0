import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { ProgressRow } from '@/components/ProgressRow';
import { type Deck, DECK_LABELS } from '@/domain/flashcards/card';
import { type FlashcardStatus, useFlashcardStatus } from '@/hooks/useFlashcards';
import { useReviewSession } from '@/hooks/useReviewSession';
import { type ScreenProps } from '@/navigation/routes';

import { FlashcardStep } from './FlashcardStep';
import { GradeButtons } from './GradeButtons';
import { MissedCardsReview } from './MissedCardsReview';
import { ReviewCompletion } from './ReviewCompletion';
import { ScreenHeader } from '../common/ScreenHeader';

function Review({ status, deck }: { status: FlashcardStatus; deck?: Deck }): ReactElement {
  const session = useReviewSession(status, deck);
  const [isReviewingMissed, setIsReviewingMissed] = useState(false);
  const { currentCard, deckStatus } = session;
  const { reviewedToday, dailyGoal } = status;

  if (isReviewingMissed) {
    return (
      <MissedCardsReview
        cards={deckStatus.missedCards}
        onFinish={() => setIsReviewingMissed(false)}
      />
    );
  }

  const header = (
    <>
      <ScreenHeader
        isTask
        title={deck ? DECK_LABELS[deck] : 'All decks'}
        trailing={
          <IconButton
            icon="arrow-undo-outline"
            label="Undo last grade"
            isDisabled={!session.canUndo}
            onPress={session.undoLastReview}
          />
        }
      />
      <ProgressRow
        label="Daily goal"
        tone="success"
        progress={reviewedToday / dailyGoal}
        caption={`${reviewedToday} of ${dailyGoal}`}
      />
    </>
  );

  if (!currentCard) {
    return (
      <ReviewCompletion
        header={header}
        status={status}
        deckStatus={deckStatus}
        onContinue={session.continuePastGoal}
        onReviewMissed={() => setIsReviewingMissed(true)}
      />
    );
  }

  return (
    <FlashcardStep
      card={currentCard}
      header={header}
      answerFooter={
        <GradeButtons
          state={status.schedules.find((schedule) => schedule.id === currentCard.id)}
          onGrade={(grade) => session.gradeCard(currentCard, grade)}
        />
      }
    />
  );
}

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement | null {
  const status = useFlashcardStatus();
  return status ? <Review status={status} deck={route.params?.deck} /> : null;
}
