import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ChoiceCard } from '@/components/ChoiceCard';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StatStrip } from '@/components/StatStrip';
import { formatTimer } from '@/domain/dates/formatDuration';
import { type LboProgress } from '@/domain/lbo/attempts/lboProgress';
import { useLboProgress, useStartLboAttempt } from '@/hooks/useLboAttempts';
import { type ScreenProps, useRootNavigation } from '@/navigation/routes';

import { AttemptHistory } from './AttemptHistory';
import { Countdown } from './Countdown';
import { formatTimeLimit } from '../common/formatTimeLimit';
import { RecordFallback } from '../common/RecordFallback';
import { ScreenHeader } from '../common/ScreenHeader';
import { AccessGate } from '../premium/AccessGate';

interface PaperLboOverviewProps {
  progress: LboProgress;
  isVariant: boolean;
  onVariantChange: (isVariant: boolean) => void;
}

function PaperLboOverview({
  progress,
  isVariant,
  onVariantChange,
}: PaperLboOverviewProps): ReactElement {
  const navigation = useRootNavigation();
  const startAttempt = useStartLboAttempt();
  const { paperLbo, attempts, runningAttempt, bestTimeSec } = progress;

  function openAttempt(attemptId: string): void {
    navigation.navigate('LboAttempt', { attemptId });
  }

  async function handleStart(): Promise<void> {
    const result = await startAttempt({ paperLbo, isVariant });
    if (result.isSaved) openAttempt(result.output);
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={paperLbo.kind} />}
      footer={
        runningAttempt ? (
          <Button icon="play" label="Resume" onPress={() => openAttempt(runningAttempt.id)} />
        ) : (
          <Button icon="play" label="Start" onPress={handleStart} />
        )
      }
    >
      <AppText variant="title" role="heading">
        {paperLbo.title}
      </AppText>
      <AppText>{paperLbo.situation}</AppText>
      <StatStrip
        stats={[
          { label: 'Time limit', value: formatTimeLimit(paperLbo) },
          {
            label: 'Best time',
            value: bestTimeSec === null ? 'None yet' : formatTimer(bestTimeSec),
          },
        ]}
      />
      {runningAttempt ? (
        <Countdown attempt={runningAttempt} />
      ) : (
        <>
          <ChoiceCard
            role="radio"
            title="Original numbers"
            subtitle="Counts toward your best time"
            isSelected={!isVariant}
            onPress={() => onVariantChange(false)}
          />
          <ChoiceCard
            role="radio"
            title="New numbers"
            subtitle="Fresh figures, for practice only"
            isSelected={isVariant}
            onPress={() => onVariantChange(true)}
          />
          <AppText variant="caption" color="secondary">
            Grab pen and paper. The figures appear and the timer runs once you tap Start.
          </AppText>
        </>
      )}
      <AttemptHistory attempts={attempts} />
    </ScrollScreen>
  );
}

export function PaperLboScreen({ route, navigation }: ScreenProps<'PaperLbo'>): ReactElement {
  const { lboId, numbers } = route.params;
  const progressList = useLboProgress();
  const progress = progressList?.find(({ paperLbo }) => paperLbo.id === lboId);
  if (!progress) return <RecordFallback name="paper LBO" isLoading={!progressList} />;

  return (
    <AccessGate item={progress.paperLbo}>
      <PaperLboOverview
        progress={progress}
        isVariant={numbers === 'new'}
        onVariantChange={(isVariant) =>
          navigation.setParams({ numbers: isVariant ? 'new' : 'original' })
        }
      />
    </AccessGate>
  );
}
