import { type ReactElement } from 'react';

import { StatStrip } from '@/components/StatStrip';
import { useDueFollowUpCount } from '@/hooks/useAgenda';
import { useFlashcardStatus } from '@/hooks/useFlashcards';
import { useRootNavigation } from '@/navigation/routes';

export function TodayStrip(): ReactElement | null {
  const navigation = useRootNavigation();
  const flashcards = useFlashcardStatus();
  const followUpCount = useDueFollowUpCount();
  if (!flashcards || followUpCount === undefined) return null;

  return (
    <StatStrip
      stats={[
        {
          label: 'Day streak',
          value: flashcards.streakDays,
          onPress: () => navigation.navigate('Tabs', { screen: 'Me' }),
        },
        {
          label: 'Cards due',
          value: flashcards.getDeckStatus().dueCards.length,
          onPress: () => navigation.navigate('Flashcards'),
        },
        { label: 'Follow-ups', value: followUpCount, onPress: () => navigation.navigate('Agenda') },
      ]}
    />
  );
}
