import { gradeAttempt, type AnsweredAttempt } from './gradeAttempt';

interface RecordedAttempt extends AnsweredAttempt {
  isVariant: boolean;
  finishedAt: number | null;
  durationSec: number;
  timedOut: boolean;
}

/** Returns the shortest eligible `durationSec` among the attempts at one prompt, or null. */
export function getBestTimeSec(attempts: readonly RecordedAttempt[]): number | null {
  const durations = attempts.filter(isEligibleForBestTime).map((attempt) => attempt.durationSec);
  return durations.length > 0 ? Math.min(...durations) : null;
}

function isEligibleForBestTime(attempt: RecordedAttempt): boolean {
  return (
    attempt.finishedAt !== null &&
    !attempt.timedOut &&
    !attempt.isVariant &&
    gradeAttempt(attempt).overall === 'correct'
  );
}
