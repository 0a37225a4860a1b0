import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { ScrollScreen } from '@/components/ScrollScreen';
import { type Card } from '@/domain/flashcards/card';

import { Flashcard } from './Flashcard';

interface FlashcardStepProps {
  card: Card;
  header: ReactNode;
  /** Replaces "Show answer" while the card shows its back. */
  answerFooter: ReactNode;
}

/** A screen for one card, which starts on its front. */
export function FlashcardStep({ card, header, answerFooter }: FlashcardStepProps): ReactElement {
  const [flippedCardId, setFlippedCardId] = useState<string | null>(null);
  const isFlipped = flippedCardId === card.id;
  const flipCard = (): void => setFlippedCardId(isFlipped ? null : card.id);

  return (
    <ScrollScreen
      header={header}
      footer={isFlipped ? answerFooter : <Button label="Show answer" onPress={flipCard} />}
    >
      <Flashcard key={card.id} card={card} isFlipped={isFlipped} onFlip={flipCard} />
    </ScrollScreen>
  );
}
