import { memo, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { type EntrySummary } from '@/domain/pipeline/entrySummary';
import { type Stage } from '@/domain/pipeline/stage';

import { EntryCard } from './EntryCard';
import { useStageSheet } from './useStageSheet';

export type MoveListener = (previousStage: Stage, stage: Stage) => void;

/** Takes the entry's fields as props, so that a move re-renders only the card that changed. */
export const KanbanCard = memo(function KanbanCard({
  onMoved,
  ...entry
}: EntrySummary & { onMoved: MoveListener }): ReactElement {
  const openStageSheet = useStageSheet();

  async function moveEntry(): Promise<void> {
    const stage = await openStageSheet(entry);
    if (stage) onMoved(entry.stage, stage);
  }

  return (
    <EntryCard
      entry={entry}
      accessory={
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={`Move ${entry.firmName}`}
          onPress={moveEntry}
        />
      }
    />
  );
});
