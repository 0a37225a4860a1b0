import { toOptions } from '@/components/options';
import { useSheet } from '@/contexts/SheetContext';
import { type PipelineEntry } from '@/domain/pipeline/pipelineEntry';
import { type Stage, STAGE_LABELS, STAGES } from '@/domain/pipeline/stage';
import { useHaptics } from '@/hooks/useHaptics';
import { useMoveEntry } from '@/hooks/usePipeline';

export const STAGE_OPTIONS = toOptions(STAGES, STAGE_LABELS);

type MovableEntry = Pick<PipelineEntry, 'id' | 'firmName' | 'stage'>;

/** Returns a function that asks for a stage and moves the entry. It resolves to null if none moved. */
export function useStageSheet(): (entry: MovableEntry) => Promise<Stage | null> {
  const { showActionSheet } = useSheet();
  const moveEntry = useMoveEntry();
  const playFeedback = useHaptics();

  return async (entry) => {
    const stage = await showActionSheet({
      title: 'Move to stage',
      subtitle: entry.firmName,
      options: STAGE_OPTIONS,
      currentValue: entry.stage,
    });
    if (stage === null || stage === entry.stage) return null;
    playFeedback('impact');
    const { isSaved } = await moveEntry({ entryId: entry.id, stage, index: 0 });
    return isSaved ? stage : null;
  };
}
