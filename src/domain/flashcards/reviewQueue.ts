import { groupByKey } from '@/domain/collections/collections';
import { type CalendarDay } from '@/domain/dates/calendarDay';

import { type Card } from './card';
import { type CardProgress } from './cardState';

export interface CardGroups {
  /** Reviewed cards whose due date has come, the longest overdue first. */
  dueCards: Card[];
  /** Cards never reviewed, taken from each deck in turn. */
  newCards: Card[];
  /** Cards graded Again today. */
  missedCards: Card[];
}

function interleaveDecks(cards: readonly Card[]): Card[] {
  return [...groupByKey(cards, (card) => card.deck).values()]
    .flatMap((deckCards) => deckCards.map((card, deckIndex) => ({ card, deckIndex })))
    .sort((first, second) => first.deckIndex - second.deckIndex)
    .map(({ card }) => card);
}

export function groupCards(
  cards: readonly Card[],
  progressById: ReadonlyMap<string, CardProgress>,
  today: CalendarDay,
): CardGroups {
  const reviewedCards = cards.flatMap((card) => {
    const progress = progressById.get(card.id);
    return progress ? [{ card, ...progress }] : [];
  });

  return {
    dueCards: reviewedCards
      .filter(({ dueDate }) => dueDate <= today)
      .sort((first, second) => first.dueDate.localeCompare(second.dueDate))
      .map(({ card }) => card),
    newCards: interleaveDecks(cards).filter((card) => !progressById.has(card.id)),
    missedCards: reviewedCards
      .filter(({ lastMissedOn }) => lastMissedOn === today)
      .map(({ card }) => card),
  };
}

/** Returns due cards, then new cards, up to the `remainingGoal` reviews left in the day's goal. */
export function buildReviewQueue(groups: CardGroups, remainingGoal: number): Card[] {
  return [...groups.dueCards, ...groups.newCards].slice(0, remainingGoal);
}
