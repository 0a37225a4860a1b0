import { type ReactElement } from 'react';

import { Tile } from '@/components/Tile';
import { useContent } from '@/contexts/ContentContext';
import { useQuestionStatuses } from '@/hooks/useQuestions';
import { useRootNavigation } from '@/navigation/routes';

export function QuestionsTile(): ReactElement | null {
  const navigation = useRootNavigation();
  const questions = useContent('questions');
  const getStatus = useQuestionStatuses();
  if (!getStatus) return null;

  const seenCount = questions.filter(({ id }) => getStatus(id).seen).length;
  return (
    <Tile
      icon="chatbubbles-outline"
      tone="info"
      title="Questions"
      caption={
        seenCount === 0
          ? `${questions.length} with answers`
          : `${seenCount} of ${questions.length} seen`
      }
      onPress={() => navigation.navigate('Questions')}
    />
  );
}
