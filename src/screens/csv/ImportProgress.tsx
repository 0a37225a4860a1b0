import { type ReactElement, type ReactNode } from 'react';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ProgressRow } from '@/components/ProgressRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { type ImportKind } from '@/domain/csv/csvFields';
import { formatNumber } from '@/domain/numbers/formatNumber';

import { formatRecordCount, KIND_ICONS } from './csvKinds';

interface ImportProgressProps {
  header: ReactNode;
  kind: ImportKind;
  savedCount: number;
  totalCount: number;
}

export function ImportProgress({
  header,
  kind,
  savedCount,
  totalCount,
}: ImportProgressProps): ReactElement {
  return (
    <ScrollScreen
      header={header}
      footer={
        <Card>
          <ProgressRow
            label="Import progress"
            progress={savedCount / totalCount}
            caption={`${formatNumber(savedCount)} of ${formatNumber(totalCount)}`}
          />
        </Card>
      }
    >
      <EmptyState
        icon={KIND_ICONS[kind]}
        title={`Importing ${formatRecordCount(totalCount, kind)}`}
        message="Keep Hurdle open. If it closes first, nothing is added."
      />
    </ScrollScreen>
  );
}
