import { type ReactElement, useEffect, useState } from 'react';

import { useContent } from '@/contexts/ContentContext';
import { type LboAttempt } from '@/domain/lbo/attempts/lboAttempt';
import { useHaptics } from '@/hooks/useHaptics';
import { useLboAttempts } from '@/hooks/useLboAttempts';
import { type ScreenProps } from '@/navigation/routes';

import { AnswerForm } from './AnswerForm';
import { AttemptReview } from './AttemptReview';
import { Runner } from './Runner';
import { RecordFallback } from '../common/RecordFallback';
import { AccessGate } from '../premium/AccessGate';

/** The stored attempt selects the step, so the same step returns after a restart. */
function AttemptStep({ attempt }: { attempt: LboAttempt }): ReactElement {
  const playFeedback = useHaptics();
  const isRunning = attempt.finishedAt === null;
  const [wasRunningOnMount] = useState(isRunning);

  useEffect(() => {
    if (wasRunningOnMount && attempt.timedOut) playFeedback('warning');
  }, [attempt.timedOut, playFeedback, wasRunningOnMount]);

  if (isRunning) return <Runner attempt={attempt} />;
  return attempt.isAnswered ? (
    <AttemptReview attempt={attempt} />
  ) : (
    <AnswerForm attempt={attempt} />
  );
}

export function LboAttemptScreen({ route }: ScreenProps<'LboAttempt'>): ReactElement {
  const attempts = useLboAttempts();
  const attempt = attempts?.find(({ id }) => id === route.params.attemptId);
  const paperLbo = useContent('paperLbos').find(({ id }) => id === attempt?.lboId);
  if (!attempt || !paperLbo) return <RecordFallback name="attempt" isLoading={!attempts} />;

  return (
    <AccessGate item={paperLbo}>
      <AttemptStep key={attempt.id} attempt={attempt} />
    </AccessGate>
  );
}
