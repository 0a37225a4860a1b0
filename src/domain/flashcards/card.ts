import { z } from 'zod';

import { contentIdSchema, contentTextSchema } from '@/domain/content/contentFields';
import { type SearchDocument } from '@/domain/search/createSearch';

export const DECKS = ['lbo', 'accounting', 'fit', 'markets'] as const;
export type Deck = (typeof DECKS)[number];

export const DECK_LABELS: Record<Deck, string> = {
  lbo: 'LBO Concepts',
  accounting: 'Accounting & Valuation',
  fit: 'Fit & Behavioral',
  markets: 'Market Knowledge',
};

export const cardSchema = z.object({
  id: contentIdSchema,
  deck: z.enum(DECKS),
  front: contentTextSchema,
  /** The answer, a blank line, then its explanation. */
  back: contentTextSchema,
  free: z.boolean(),
});
export type Card = z.infer<typeof cardSchema>;

export function getCardSearchDocument({ front, back }: Card): SearchDocument {
  return { title: front, body: back };
}

export function splitCardBack(card: Card): { answer: string; explanation: string } {
  const [answer = '', ...paragraphs] = card.back.split('\n\n');
  return { answer, explanation: paragraphs.join('\n\n') };
}
