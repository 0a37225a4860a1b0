import { getElapsedSeconds } from '@/domain/dates/getElapsedSeconds';

import { type CaseProgress } from './caseProgress';

type CaseTimer = Pick<CaseProgress, 'timerStartedAt' | 'elapsedSec'>;

export type TimerAction = 'start' | 'pause' | 'reset';

export interface TimerState {
  status: 'idle' | 'running' | 'paused' | 'expired';
  remainingSec: number;
}

function getWorkedSeconds({ timerStartedAt, elapsedSec }: CaseTimer, now: number): number {
  if (timerStartedAt === null) return elapsedSec;
  return elapsedSec + getElapsedSeconds(timerStartedAt, now);
}

export function getTimerState(timer: CaseTimer, timeLimitSec: number, now: number): TimerState {
  const remainingSec = Math.max(0, timeLimitSec - getWorkedSeconds(timer, now));
  if (remainingSec === 0) return { status: 'expired', remainingSec };
  if (timer.timerStartedAt !== null) return { status: 'running', remainingSec };
  return { status: timer.elapsedSec > 0 ? 'paused' : 'idle', remainingSec };
}

/** `start` also resumes a paused timer, and leaves a running one unchanged. */
export function applyTimerAction(timer: CaseTimer, action: TimerAction, now: number): CaseTimer {
  switch (action) {
    case 'start':
      return { timerStartedAt: timer.timerStartedAt ?? now, elapsedSec: timer.elapsedSec };
    case 'pause':
      return { timerStartedAt: null, elapsedSec: getWorkedSeconds(timer, now) };
    case 'reset':
      return { timerStartedAt: null, elapsedSec: 0 };
  }
}
