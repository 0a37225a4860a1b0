import { isCaseStarted } from '@/domain/cases/caseProgress';
import { formatCount } from '@/domain/text/formatCount';
import { type CaseStatus } from '@/hooks/useCases';

export function formatVaultProgress(statuses: readonly CaseStatus[]): string {
  const startedCount = statuses.filter(({ progress }) => isCaseStarted(progress)).length;
  return startedCount === 0
    ? formatCount(statuses.length, 'timed case')
    : `${startedCount} of ${statuses.length} started`;
}
