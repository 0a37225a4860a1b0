import { type BadgeProps } from '@/components/Badge';
import { type LboAttempt } from '@/domain/lbo/attempts/lboAttempt';
import { type AttemptStatus, getAttemptStatus } from '@/domain/lbo/attempts/lboProgress';

export const STATUS_BADGES: Record<AttemptStatus, BadgeProps> = {
  running: { label: 'In progress', tone: 'info', icon: 'play' },
  awaitingAnswer: { label: 'Needs your answer', tone: 'info', icon: 'create-outline' },
  correct: { label: 'Correct', tone: 'success', icon: 'checkmark' },
  correctAfterTimeout: { label: 'Correct, over time', tone: 'warning', icon: 'checkmark' },
  timedOut: { label: 'Timed out', tone: 'warning', icon: 'stopwatch-outline' },
  incorrect: { label: 'Missed', tone: 'danger', icon: 'close' },
  unanswered: { label: 'No answer' },
};

export function getAttemptBadge(attempt: LboAttempt): BadgeProps {
  return STATUS_BADGES[getAttemptStatus(attempt)];
}
