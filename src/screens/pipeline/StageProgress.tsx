import { type ReactElement } from 'react';

import { ProgressRow } from '@/components/ProgressRow';
import {
  formatStageProgress,
  getStageIndex,
  LAST_STAGE_INDEX,
  type Stage,
} from '@/domain/pipeline/stage';

export function StageProgress({ stage }: { stage: Stage }): ReactElement {
  const index = getStageIndex(stage);
  const barProps = { label: 'Stage progress', caption: formatStageProgress(stage) };

  if (index === null) return <ProgressRow {...barProps} tone="muted" progress={1} />;
  return (
    <ProgressRow
      {...barProps}
      tone={stage === 'accepted' ? 'success' : 'neutral'}
      progress={index / LAST_STAGE_INDEX}
    />
  );
}
