import { useToday } from '@/contexts/ClockContext';
import { useContent } from '@/contexts/ContentContext';
import { useCanAccess } from '@/contexts/PremiumContext';
import { getCardProgressById, getReviewCounts } from '@/database/repositories/flashcardRepository';
import { type CalendarDay } from '@/domain/dates/calendarDay';
import { type Deck } from '@/domain/flashcards/card';
import { type CardProgress } from '@/domain/flashcards/cardState';
import { countStreakDays } from '@/domain/flashcards/countStreakDays';
import { type CardGroups, groupCards } from '@/domain/flashcards/reviewQueue';

import { useDatabaseQuery } from './useDatabaseQuery';
import { usePreferences } from './useSettings';

export interface DeckStatus extends CardGroups {
  unlockedCount: number;
  lockedCount: number;
}

export interface FlashcardStatus {
  dailyGoal: number;
  reviewedToday: number;
  remainingGoal: number;
  streakDays: number;
  reviewCounts: ReadonlyMap<CalendarDay, number>;
  /** The schedule of each unlocked card that has been reviewed. */
  schedules: CardProgress[];
  /** Returns the status of `deck`, or of all decks together if it is omitted. */
  getDeckStatus: (deck?: Deck) => DeckStatus;
}

export function useFlashcardStatus(): FlashcardStatus | undefined {
  const cards = useContent('cards');
  const canAccess = useCanAccess();
  const today = useToday();
  const preferences = usePreferences();
  const history = useDatabaseQuery(['flashcardHistory'], ['flashcards'], async (context) => ({
    progressById: await getCardProgressById(context),
    reviewCounts: await getReviewCounts(context),
  }));
  if (!history || !preferences) return undefined;

  const { progressById, reviewCounts } = history;
  const reviewedToday = reviewCounts.get(today) ?? 0;
  return {
    dailyGoal: preferences.dailyGoal,
    reviewedToday,
    remainingGoal: Math.max(0, preferences.dailyGoal - reviewedToday),
    streakDays: countStreakDays(reviewCounts, today),
    reviewCounts,
    schedules: cards.filter(canAccess).flatMap((card) => progressById.get(card.id) ?? []),
    getDeckStatus(deck) {
      const deckCards = deck ? cards.filter((card) => card.deck === deck) : cards;
      const unlockedCards = deckCards.filter(canAccess);
      return {
        ...groupCards(unlockedCards, progressById, today),
        unlockedCount: unlockedCards.length,
        lockedCount: deckCards.length - unlockedCards.length,
      };
    },
  };
}
