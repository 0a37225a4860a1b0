import { type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useContent } from '@/contexts/ContentContext';
import { type ScreenProps } from '@/navigation/routes';

import { FlashcardStep } from './FlashcardStep';
import { RecordFallback } from '../common/RecordFallback';
import { ScreenHeader } from '../common/ScreenHeader';
import { AccessGate } from '../premium/AccessGate';

/** Shows one card from a search. It changes no schedule and no count. */
export function FlashcardScreen({ route, navigation }: ScreenProps<'Flashcard'>): ReactElement {
  const card = useContent('cards').find(({ id }) => id === route.params.cardId);
  if (!card) return <RecordFallback name="card" />;

  return (
    <AccessGate item={card}>
      <FlashcardStep
        card={card}
        header={<ScreenHeader title="Flashcard" />}
        answerFooter={<Button label="Done" onPress={navigation.goBack} />}
      />
    </AccessGate>
  );
}
