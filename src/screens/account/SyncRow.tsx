import { type ReactElement } from 'react';

import { type BadgeProps } from '@/components/Badge';
import { ListItem } from '@/components/ListItem';
import { type PressHandler } from '@/components/Touchable';
import { useCurrentTime } from '@/contexts/ClockContext';
import { formatLastSync, formatSyncProgress, type SyncStatus } from '@/domain/sync/syncStatus';
import { formatCount } from '@/domain/text/formatCount';
import { usePendingCount, useSyncStatus } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useNetwork';

import { RowSpinner } from './RowSpinner';

interface SyncRowProps {
  lastSyncAt: number | null;
  onPress: PressHandler;
}

function getBadge(status: SyncStatus, isOnline: boolean, hasPendingWork: boolean): BadgeProps {
  if (!isOnline) return { label: 'Offline', tone: 'warning' };
  if (status.failure) return { label: 'Failed', tone: 'danger' };
  if (hasPendingWork || status.skippedCount > 0) return { label: 'Pending', tone: 'warning' };
  return { label: 'Up to date', tone: 'success' };
}

export function SyncRow({ lastSyncAt, onPress }: SyncRowProps): ReactElement | null {
  const status = useSyncStatus();
  const pendingCount = usePendingCount();
  const isOnline = useIsOnline();
  const now = useCurrentTime();
  if (pendingCount === undefined) return null;

  const rowProps = {
    icon: 'sync-outline',
    title: 'Sync now',
    trailingIcon: null,
    onPress,
  } as const;
  if (status.progress) {
    return (
      <ListItem
        {...rowProps}
        subtitle={formatSyncProgress(status.progress)}
        trailing={<RowSpinner />}
      />
    );
  }
  const pendingLine = pendingCount > 0 ? `\n${formatCount(pendingCount, 'change')} waiting` : '';
  return (
    <ListItem
      {...rowProps}
      subtitle={formatLastSync(lastSyncAt, now) + pendingLine}
      badge={getBadge(status, isOnline, pendingCount > 0 || lastSyncAt === null)}
    />
  );
}
