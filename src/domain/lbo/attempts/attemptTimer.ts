import { millisecondsInSecond } from 'date-fns/constants';

/** Timestamps in this module are epoch milliseconds. */
interface TimedAttempt {
  startedAt: number;
  problem: { timeLimitSec: number };
}

interface AttemptCompletion {
  finishedAt: number;
  durationSec: number;
  timedOut: boolean;
}

export function getDeadline({ startedAt, problem }: TimedAttempt): number {
  return startedAt + problem.timeLimitSec * millisecondsInSecond;
}

export function isAttemptExpired(attempt: TimedAttempt, now: number): boolean {
  return now >= getDeadline(attempt);
}

/**
 * Rounds up, so the result is 0 only once the attempt has expired. It never exceeds the time
 * limit, even if the device clock moves to before `startedAt`.
 */
export function getRemainingSeconds(attempt: TimedAttempt, now: number): number {
  const remainingSeconds = Math.ceil((getDeadline(attempt) - now) / millisecondsInSecond);
  return Math.min(Math.max(0, remainingSeconds), attempt.problem.timeLimitSec);
}

/** Returns the fields to store when `attempt` ends. An expired attempt ended at its deadline. */
export function getAttemptCompletion(attempt: TimedAttempt, now: number): AttemptCompletion {
  return {
    finishedAt: Math.min(Math.max(attempt.startedAt, now), getDeadline(attempt)),
    durationSec: attempt.problem.timeLimitSec - getRemainingSeconds(attempt, now),
    timedOut: isAttemptExpired(attempt, now),
  };
}
