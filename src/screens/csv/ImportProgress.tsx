import { type ReactElement, type ReactNode } from 'react';

import { HeroCard } from '@/components/HeroCard';
import { HeroHeading } from '@/components/HeroHeading';
import { Row } from '@/components/Layout';
import { ProgressRow } from '@/components/ProgressRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { type ImportKind } from '@/domain/csv/csvFields';
import { formatInteger } from '@/domain/text/formatCount';

import { formatRecordCount } from './csvKinds';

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
    <ScrollScreen header={header}>
      <HeroCard>
        <Row>
          <HeroHeading
            label="Importing"
            title={formatRecordCount(totalCount, kind)}
            caption="Keep Hurdle open. If it closes first, nothing is added."
          />
        </Row>
        <ProgressRow
          label="Import progress"
          progress={savedCount / totalCount}
          caption={`${formatInteger(savedCount)} of ${formatInteger(totalCount)}`}
        />
      </HeroCard>
    </ScrollScreen>
  );
}
