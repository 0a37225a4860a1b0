import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { ProgressRow } from '@/components/ProgressRow';
import { type Card } from '@/domain/flashcards/card';

import { FlashcardStep } from './FlashcardStep';
import { ScreenHeader } from '../common/ScreenHeader';

/** Shows each of `cards` as of mount. It changes no schedule and no count. */
export function MissedCardsReview({
  cards,
  onFinish,
}: {
  cards: Card[];
  onFinish: () => void;
}): ReactElement | null {
  const [missedCards] = useState(cards);
  const [index, setIndex] = useState(0);
  const card = missedCards[index];
  if (!card) return null;

  const isLast = index === missedCards.length - 1;
  return (
    <FlashcardStep
      card={card}
      header={
        <>
          <ScreenHeader isTask title="Missed today" onClose={onFinish} />
          <ProgressRow
            label="Missed cards"
            progress={(index + 1) / missedCards.length}
            caption={`${index + 1} of ${missedCards.length}`}
          />
        </>
      }
      answerFooter={
        isLast ? (
          <Button label="Finish" onPress={onFinish} />
        ) : (
          <Button label="Next card" onPress={() => setIndex(index + 1)} />
        )
      }
    />
  );
}
