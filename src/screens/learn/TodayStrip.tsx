import { type ReactElement } from 'react';

import { StatStrip } from '@/components/StatStrip';
import { useDueFollowUpCount } from '@/hooks/useAgenda';
import { useFlashcardStatus } from '@/hooks/useFlashcards';
import { useRootNavigation } from '@/navigation/routes';

import { StartStreakRow } from '../common/StartStreakRow';

export function TodayStrip(): ReactElement | null {
  const navigation = useRootNavigation();
  const flashcards = useFlashcardStatus();
  const followUpCount = useDueFollowUpCount();
  if (!flashcards || followUpCount === undefined) return null;

  const dueCardCount = flashcards.getDeckStatus().dueCards.length;
  if (flashcards.streakDays === 0 && dueCardCount === 0 && followUpCount === 0) {
    return <StartStreakRow />;
  }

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
          value: dueCardCount,
          onPress: () => navigation.navigate('Flashcards'),
        },
        { label: 'Follow-ups', value: followUpCount, onPress: () => navigation.navigate('Agenda') },
      ]}
    />
  );
}
