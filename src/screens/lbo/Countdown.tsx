import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { HeroCard } from '@/components/HeroCard';
import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { formatTimer } from '@/domain/dates/formatDuration';
import { getRemainingSeconds } from '@/domain/lbo/attempts/attemptTimer';
import { type LboAttempt } from '@/domain/lbo/attempts/lboAttempt';
import { useSecondClock } from '@/hooks/useSecondClock';

const WARNING_THRESHOLD_SEC = 60;

interface CountdownProps {
  attempt: LboAttempt;
  /** Shows the digits alone, for a title bar. */
  isCompact?: boolean;
}

/** Owns the clock, so that a tick re-renders no other component. */
export function Countdown({ attempt, isCompact = false }: CountdownProps): ReactElement {
  const { timeLimitSec } = attempt.problem;
  const remainingSeconds = getRemainingSeconds(attempt, useSecondClock(attempt.startedAt));
  const tone = remainingSeconds <= WARNING_THRESHOLD_SEC ? 'warning' : 'neutral';
  const digits = (
    <AppText role="timer" variant={isCompact ? 'section' : 'timer'} color={tone} isTabular>
      {formatTimer(remainingSeconds)}
    </AppText>
  );
  if (isCompact) return digits;

  return (
    <HeroCard>
      <Row>
        <Column isFlexible>
          <AppText variant="label" color="secondary" maxFontSizeMultiplier={1.3}>
            Time left
          </AppText>
          {digits}
        </Column>
        <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
          of {formatTimer(timeLimitSec)}
        </AppText>
      </Row>
      <ProgressBar label="Time left" tone={tone} progress={remainingSeconds / timeLimitSec} />
    </HeroCard>
  );
}
