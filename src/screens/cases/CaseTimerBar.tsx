import { type ReactElement, useEffect, useRef } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { useDialog } from '@/contexts/DialogContext';
import { createThemedStyles, ThemeContext } from '@/contexts/ThemeContext';
import { getTimerState, type TimerState } from '@/domain/cases/caseTimer';
import { formatTimer } from '@/domain/dates/formatDuration';
import { joinDetails } from '@/domain/text/joinDetails';
import { type CaseStatus, useUpdateCaseTimer } from '@/hooks/useCases';
import { useHaptics } from '@/hooks/useHaptics';
import { useSecondClock } from '@/hooks/useSecondClock';
import { heroColors } from '@/theme/colors';
import { radius, spacing } from '@/theme/spacing';

import { formatTimeLimit } from '../common/formatTimeLimit';

const STATUS_LABELS = { running: 'Time left', paused: 'Paused', expired: "Time's up" };

/** Plays a warning when a running timer expires, but not for one that had already expired. */
function useTimeoutFeedback(status: TimerState['status']): void {
  const playFeedback = useHaptics();
  const previousStatusRef = useRef(status);

  useEffect(() => {
    if (previousStatusRef.current === 'running' && status === 'expired') playFeedback('warning');
    previousStatusRef.current = status;
  }, [status, playFeedback]);
}

export function CaseTimerBar({
  caseStudy,
  progress,
  onStart,
}: CaseStatus & { onStart: () => void }): ReactElement {
  const styles = useStyles();
  const { confirmAction } = useDialog();
  const updateTimer = useUpdateCaseTimer(caseStudy.id);
  const now = useSecondClock(progress.timerStartedAt ?? 0);
  const { status, remainingSec } = getTimerState(progress, caseStudy.timeLimitSec, now);
  useTimeoutFeedback(status);

  async function startTimer(): Promise<void> {
    if ((await updateTimer('start')).isSaved) onStart();
  }

  async function confirmReset(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Reset the timer?',
      message: `It goes back to ${formatTimeLimit(caseStudy)}. Your notes and ticked deliverables stay.`,
      confirmLabel: 'Reset',
      isDestructive: true,
    });
    if (isConfirmed) await updateTimer('reset');
  }

  if (status === 'idle') {
    const label = joinDetails('Start timer', formatTimeLimit(caseStudy));
    return <Button icon="play" label={label} onPress={startTimer} />;
  }
  return (
    <Row gap="sm" style={styles.bar}>
      <ThemeContext value={heroColors}>
        <Column accessible role="timer" isFlexible>
          <AppText
            variant="label"
            color={status === 'expired' ? 'warning' : 'secondary'}
            maxFontSizeMultiplier={1.5}
          >
            {STATUS_LABELS[status]}
          </AppText>
          <AppText variant="section" isTabular>
            {formatTimer(remainingSec)}
          </AppText>
        </Column>
        <IconButton icon="refresh" label="Reset timer" onPress={confirmReset} />
        {status === 'running' && (
          <IconButton
            variant="filled"
            icon="pause"
            label="Pause timer"
            onPress={() => updateTimer('pause')}
          />
        )}
        {status === 'paused' && (
          <IconButton variant="filled" icon="play" label="Resume timer" onPress={startTimer} />
        )}
      </ThemeContext>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingLeft: spacing.lg,
    padding: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.hero,
  },
}));
