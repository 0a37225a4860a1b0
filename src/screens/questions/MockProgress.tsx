import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { ProgressRow } from '@/components/ProgressRow';
import { formatTimer } from '@/domain/dates/formatDuration';
import { getElapsedSeconds } from '@/domain/dates/getElapsedSeconds';
import { useSecondClock } from '@/hooks/useSecondClock';

interface MockProgressProps {
  startedAt: number;
  /** Starts at 1. */
  questionNumber: number;
  questionCount: number;
}

export function MockProgress({
  startedAt,
  questionNumber,
  questionCount,
}: MockProgressProps): ReactElement {
  const now = useSecondClock(startedAt);
  const elapsedTime = formatTimer(getElapsedSeconds(startedAt, now));

  return (
    <Row>
      <Row accessible role="timer" aria-label={`Elapsed time, ${elapsedTime}`} gap="xs">
        <Icon name="stopwatch-outline" size={16} />
        <AppText variant="smallStrong" isTabular>
          {elapsedTime}
        </AppText>
      </Row>
      <Column isFlexible>
        <ProgressRow
          label="Interview progress"
          progress={questionNumber / questionCount}
          caption={`${questionNumber} of ${questionCount}`}
        />
      </Column>
    </Row>
  );
}
