import { z } from 'zod';

import { type Card, cardSchema, DECKS } from '@/domain/flashcards/card';

import { readJsonFile } from './readContentFile';

const FREE_CARDS_PER_DECK = 20;
const MAX_ANSWER_LENGTH = 70;

const authoredCardSchema = cardSchema
  .pick({ id: true, front: true })
  .extend({ answer: z.string().min(1).max(MAX_ANSWER_LENGTH), explanation: z.string().min(1) });

export function buildCards(): Card[] {
  return DECKS.flatMap((deck) =>
    readJsonFile(`content/cards/${deck}.json`, z.array(authoredCardSchema)).map(
      ({ id, front, answer, explanation }, index) => ({
        id,
        deck,
        front,
        back: `${answer}\n\n${explanation}`,
        free: index < FREE_CARDS_PER_DECK,
      }),
    ),
  );
}
