import { indexById } from '@/domain/collections/collections';
import { buildCardProgress } from '@tests/support/builders';

import { type Card } from '../card';
import { type CardProgress } from '../cardState';
import { buildReviewQueue, groupCards } from '../reviewQueue';

const CARDS = ['lbo-1', 'lbo-2', 'fit-1', 'fit-2'].map(
  (id) => ({ id, deck: id.slice(0, 3), front: id, back: id, free: true }) as Card,
);

function groupTestCards(progress: Partial<CardProgress>[]) {
  return groupCards(CARDS, indexById(progress.map(buildCardProgress)), '2027-01-09');
}

function listQueueIds(progress: Partial<CardProgress>[], remainingGoal = 20) {
  return buildReviewQueue(groupTestCards(progress), remainingGoal).map((card) => card.id);
}

it('takes new cards from each deck in turn', () => {
  expect(listQueueIds([])).toEqual(['lbo-1', 'fit-1', 'lbo-2', 'fit-2']);
});

it('puts due cards first, the longest overdue at the front', () => {
  const progress = [
    { id: 'lbo-2', dueDate: '2027-01-09' },
    { id: 'fit-2', dueDate: '2027-01-02' },
  ];

  expect(listQueueIds(progress)).toEqual(['fit-2', 'lbo-2', 'lbo-1', 'fit-1']);
});

it('leaves out a card that is due later', () => {
  expect(listQueueIds([{ id: 'lbo-1', dueDate: '2027-01-10' }])).toEqual([
    'fit-1',
    'lbo-2',
    'fit-2',
  ]);
});

it('stops at the remaining goal', () => {
  expect(listQueueIds([], 1)).toEqual(['lbo-1']);
});

it('ignores progress on a card that is no longer in the content', () => {
  expect(groupTestCards([{ id: 'removed' }]).dueCards).toEqual([]);
});

it('lists as missed only the cards missed today', () => {
  const { missedCards } = groupTestCards([
    { id: 'lbo-1', lastMissedOn: '2027-01-08' },
    { id: 'fit-1', lastMissedOn: '2027-01-09' },
  ]);

  expect(missedCards.map((card) => card.id)).toEqual(['fit-1']);
});
