import { type CardGroups } from '@/domain/flashcards/reviewQueue';

export function formatDeckCounts({ dueCards, newCards }: CardGroups): string {
  return `${dueCards.length} due · ${newCards.length} new`;
}
