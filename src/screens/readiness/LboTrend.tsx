import { format } from 'date-fns/format';
import { type ReactElement } from 'react';

import { type Bar, BarChart } from '@/components/BarChart';
import { Card } from '@/components/Card';
import { EmptyCard } from '@/components/EmptyCard';
import { Section } from '@/components/Section';
import { formatTimer } from '@/domain/dates/formatDuration';
import { gradeAttempt } from '@/domain/lbo/attempts/gradeAttempt';
import { type LboAttempt } from '@/domain/lbo/attempts/lboAttempt';
import { useLboAttempts } from '@/hooks/useLboAttempts';
import { useRootNavigation } from '@/navigation/routes';

const MAX_BAR_COUNT = 6;

function isCorrectAttempt(attempt: LboAttempt): boolean {
  return gradeAttempt(attempt).overall === 'correct';
}

function buildAttemptBar(attempt: LboAttempt): Bar & { result: string } {
  const bar = {
    value: attempt.durationSec,
    valueText: formatTimer(attempt.durationSec),
    label: format(attempt.startedAt, 'MMM d'),
  };
  return isCorrectAttempt(attempt)
    ? { ...bar, tone: 'success', icon: 'checkmark', result: 'correct' }
    : { ...bar, tone: 'danger', icon: 'close', result: 'missed' };
}

export function LboTrend(): ReactElement | null {
  const navigation = useRootNavigation();
  const attempts = useLboAttempts()?.filter((attempt) => attempt.isAnswered || attempt.timedOut);
  if (!attempts) return null;

  const bars = attempts.slice(-MAX_BAR_COUNT).map(buildAttemptBar);
  return (
    <Section
      title="Paper LBOs"
      action={{ label: 'Solve one', onPress: () => navigation.navigate('PaperLbos') }}
    >
      {attempts.length === 0 ? (
        <EmptyCard
          icon="stopwatch-outline"
          message="Your time and accuracy will show here, attempt by attempt."
        />
      ) : (
        <Card
          title="Latest times"
          caption={`${attempts.filter(isCorrectAttempt).length} of ${attempts.length} correct overall`}
        >
          <BarChart
            bars={bars}
            description={bars
              .map((bar) => `${bar.label}, ${bar.valueText}, ${bar.result}`)
              .join('. ')}
          />
        </Card>
      )}
    </Section>
  );
}
