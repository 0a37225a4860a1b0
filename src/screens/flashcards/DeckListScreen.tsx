import { type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { type IconName } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ProgressBar } from '@/components/ProgressBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Section } from '@/components/Section';
import { type Deck, DECK_LABELS, DECKS } from '@/domain/flashcards/card';
import { joinDetails } from '@/domain/text/joinDetails';
import { useFlashcardStatus } from '@/hooks/useFlashcards';
import { type ScreenProps } from '@/navigation/routes';

import { DailyGoalCard } from './DailyGoalCard';
import { formatDeckCounts } from './formatDeckCounts';
import { LockedCardsRow } from './LockedCardsRow';
import { ScreenHeader } from '../common/ScreenHeader';

const DECK_ICONS: Record<Deck, IconName> = {
  lbo: 'layers-outline',
  accounting: 'calculator-outline',
  fit: 'chatbubble-ellipses-outline',
  markets: 'trending-up-outline',
};

export function DeckListScreen({ navigation }: ScreenProps<'Flashcards'>): ReactElement | null {
  const status = useFlashcardStatus();
  if (!status) return null;

  return (
    <ScrollScreen
      header={<ScreenHeader title="Flashcards" />}
      footer={
        <Button
          icon="play"
          label="Review all decks"
          onPress={() => navigation.navigate('Review')}
        />
      }
    >
      <DailyGoalCard />
      <Section title="Decks">
        <ListGroup>
          {DECKS.map((deck) => {
            const deckStatus = status.getDeckStatus(deck);
            const { lockedCount, unlockedCount, newCards } = deckStatus;
            return (
              <ListItem
                key={deck}
                title={DECK_LABELS[deck]}
                subtitle={joinDetails(
                  formatDeckCounts(deckStatus),
                  lockedCount > 0 && `${lockedCount} in Premium`,
                )}
                leading={<IconCircle icon={DECK_ICONS[deck]} />}
                onPress={() => navigation.navigate('Review', { deck })}
              >
                <ProgressBar
                  label="Cards seen"
                  progress={(unlockedCount - newCards.length) / Math.max(unlockedCount, 1)}
                />
              </ListItem>
            );
          })}
        </ListGroup>
      </Section>
      <LockedCardsRow lockedCount={status.getDeckStatus().lockedCount} />
    </ScrollScreen>
  );
}
