import { secondsToMinutes } from 'date-fns/secondsToMinutes';

import { formatMinutes } from '@/domain/dates/formatDuration';

export function formatTimeLimit({ timeLimitSec }: { timeLimitSec: number }): string {
  return formatMinutes(secondsToMinutes(timeLimitSec));
}
