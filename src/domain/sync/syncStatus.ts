import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import { type FailureReason } from '@/domain/account/CloudError';
import { toCalendarDay } from '@/domain/dates/calendarDay';
import { formatDate, formatTime } from '@/domain/dates/formatDate';
import { formatNumber } from '@/domain/numbers/formatNumber';
import { formatCount } from '@/domain/text/formatCount';

export type SyncProgress =
  | { phase: 'checking' }
  | { phase: 'pulling'; recordCount: number }
  | { phase: 'pushing'; recordCount: number; totalCount: number };

export interface SyncStatus {
  /** Null while no sync runs. */
  progress: SyncProgress | null;
  /** Why the last sync failed, or null if it completed. */
  failure: FailureReason | null;
  /** The number of invalid records, local or remote, that the last sync left out. */
  skippedCount: number;
}

export const IDLE_STATUS: SyncStatus = { progress: null, failure: null, skippedCount: 0 };

export function formatSyncProgress(progress: SyncProgress): string {
  switch (progress.phase) {
    case 'checking':
      return 'Checking for changes…';
    case 'pulling':
      return `Received ${formatCount(progress.recordCount, 'change')}…`;
    case 'pushing':
      return `Sent ${formatNumber(progress.recordCount)} of ${formatCount(progress.totalCount, 'change')}…`;
  }
}

export function formatLastSync(lastSyncAt: number | null, now: number): string {
  if (lastSyncAt === null) return 'Not synced yet';
  const minuteCount = Math.floor((now - lastSyncAt) / millisecondsInMinute);
  if (minuteCount < 1) return 'Synced just now';
  if (minuteCount < minutesInHour) return `Synced ${formatCount(minuteCount, 'minute')} ago`;
  return toCalendarDay(lastSyncAt) === toCalendarDay(now)
    ? `Synced at ${formatTime(lastSyncAt)}`
    : `Synced ${formatDate(lastSyncAt, now)}`;
}
