import { type ReactElement } from 'react';

import { NextStepCard } from '@/components/NextStepCard';
import { type Stage } from '@/domain/pipeline/stage';
import { QUESTION_CATEGORY_LABELS } from '@/domain/questions/question';
import { selectWarmUpQuestions } from '@/domain/readiness/selectQuestions';
import { formatCount } from '@/domain/text/formatCount';
import { useReadiness } from '@/hooks/useReadiness';
import { useRootNavigation } from '@/navigation/routes';

export function WarmUpCard({ stage }: { stage: Stage }): ReactElement | null {
  const navigation = useRootNavigation();
  const readiness = useReadiness();
  if (!readiness) return null;

  const questions = selectWarmUpQuestions(readiness, stage);
  const categoryLabels = new Set(
    questions.map(({ category }) => QUESTION_CATEGORY_LABELS[category]),
  );
  return (
    <NextStepCard
      label="Warm up"
      title={formatCount(questions.length, 'question')}
      caption={[...categoryLabels].join(', ')}
      icon="play"
      onPress={() =>
        navigation.navigate('MockInterview', {
          title: 'Warm-up',
          questionIds: questions.map(({ id }) => id),
        })
      }
    />
  );
}
