import { type ReactElement } from 'react';

import { LargeTitleBar } from '@/components/LargeTitleBar';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { useFlashcardStatus } from '@/hooks/useFlashcards';
import { useRootNavigation } from '@/navigation/routes';

import { ReminderSettings } from './ReminderSettings';
import { StudyActivity } from './StudyActivity';
import { StudySettings } from './StudySettings';
import { DataSection } from '../account/DataSection';
import { TabScrollScreen } from '../common/TabScrollScreen';

export function MeScreen(): ReactElement | null {
  const navigation = useRootNavigation();
  const flashcards = useFlashcardStatus();
  if (!flashcards) return null;

  const { streakDays, reviewCounts } = flashcards;
  return (
    <TabScrollScreen
      header={
        <LargeTitleBar
          title="Me"
          caption={streakDays > 0 ? `${streakDays}-day streak` : 'Start a streak today'}
        />
      }
    >
      <StudyActivity reviewCounts={reviewCounts} dailyGoal={flashcards.dailyGoal} />
      <StudySettings />
      <ReminderSettings />
      <DataSection />
      <ListGroup>
        <ListItem
          icon="information-circle-outline"
          title="About Hurdle"
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
    </TabScrollScreen>
  );
}
