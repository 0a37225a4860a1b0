import { secondsToMinutes } from 'date-fns/secondsToMinutes';

import { isCaseStarted } from '@/domain/cases/caseProgress';
import { type CaseStudy } from '@/domain/cases/caseStudy';
import { formatMinutes } from '@/domain/dates/formatDuration';
import { formatCount } from '@/domain/text/formatCount';
import { type CaseStatus } from '@/hooks/useCases';

export function formatTimeLimit({ timeLimitSec }: CaseStudy): string {
  return formatMinutes(secondsToMinutes(timeLimitSec));
}

export function formatVaultProgress(statuses: readonly CaseStatus[]): string {
  const startedCount = statuses.filter(({ progress }) => isCaseStarted(progress)).length;
  return startedCount === 0
    ? formatCount(statuses.length, 'timed case')
    : `${startedCount} of ${statuses.length} started`;
}
