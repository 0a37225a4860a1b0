import { type ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { isTerminalStage, type Stage, STAGE_LABELS } from '@/domain/pipeline/stage';

export function ClosedEntryBanner({ stage }: { stage: Stage }): ReactElement | null {
  if (!isTerminalStage(stage)) return null;
  return (
    <Banner
      tone="neutral"
      icon="notifications-off-outline"
      title={`This firm is marked ${STAGE_LABELS[stage]}`}
      message="Its dates stay off your agenda and send no reminder."
    />
  );
}
