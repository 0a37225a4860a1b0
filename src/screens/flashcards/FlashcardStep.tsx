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

/** A screen for one card, which starts on its front. Give it the card's id as its `key`. */
export function FlashcardStep({ card, header, answerFooter }: FlashcardStepProps): ReactElement {
  const [isFlipped, setIsFlipped] = useState(false);
  const flipCard = (): void => setIsFlipped(!isFlipped);

  return (
    <ScrollScreen
      header={header}
      footer={isFlipped ? answerFooter : <Button label="Show answer" onPress={flipCard} />}
    >
      <Flashcard card={card} isFlipped={isFlipped} onFlip={flipCard} />
    </ScrollScreen>
  );
}
