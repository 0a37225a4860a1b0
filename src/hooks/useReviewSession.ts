import { useState } from 'react';

import {
  type RecordedReview,
  recordReview,
  undoReview,
} from '@/database/repositories/flashcardRepository';
import { type Card, type Deck } from '@/domain/flashcards/card';
import { type Grade } from '@/domain/flashcards/cardState';
import { buildReviewQueue } from '@/domain/flashcards/reviewQueue';

import { useDatabaseMutation } from './useDatabaseMutation';
import { type DeckStatus, type FlashcardStatus } from './useFlashcards';
import { useHaptics } from './useHaptics';

interface ReviewSession {
  deckStatus: DeckStatus;
  /** Undefined when the queue is finished. */
  currentCard: Card | undefined;
  canUndo: boolean;
  gradeCard: (card: Card, grade: Grade) => Promise<void>;
  undoLastReview: () => Promise<void>;
  /** Serves the remaining due cards although the goal is reached. */
  continuePastGoal: () => void;
}

/** The queue derives from the database, so a restart or an undo resumes at the right card. */
export function useReviewSession(status: FlashcardStatus, deck: Deck | undefined): ReviewSession {
  const saveReview = useDatabaseMutation(['flashcards'], recordReview);
  const revertReview = useDatabaseMutation(['flashcards'], undoReview);
  const playFeedback = useHaptics();
  const [reviews, setReviews] = useState<RecordedReview[]>([]);
  const [isPastGoal, setIsPastGoal] = useState(false);

  const deckStatus = status.getDeckStatus(deck);
  const queue =
    isPastGoal && status.remainingGoal === 0
      ? deckStatus.dueCards
      : buildReviewQueue(deckStatus, status.remainingGoal);

  return {
    deckStatus,
    currentCard: queue[0],
    canUndo: reviews.length > 0,
    async gradeCard(card, grade) {
      playFeedback(status.remainingGoal === 1 ? 'success' : 'impact');
      const result = await saveReview({ cardId: card.id, grade });
      if (result.isSaved) setReviews([...reviews, result.output]);
    },
    async undoLastReview() {
      const lastReview = reviews.at(-1);
      if (lastReview && (await revertReview(lastReview)).isSaved) setReviews(reviews.slice(0, -1));
    },
    continuePastGoal: () => setIsPastGoal(true),
  };
}
