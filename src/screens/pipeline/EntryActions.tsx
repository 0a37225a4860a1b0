import { type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { type PipelineEntry } from '@/domain/pipeline/pipelineEntry';
import { useRootNavigation } from '@/navigation/routes';

import { useStageSheet } from './useStageSheet';

/** The footer of an entry and of its events. */
export function EntryActions({ entry }: { entry: PipelineEntry }): ReactElement {
  const navigation = useRootNavigation();
  const openStageSheet = useStageSheet();
  return (
    <ButtonRow>
      <Button
        isFlexible
        variant="secondary"
        label="Firm brief"
        onPress={() => navigation.navigate('Brief', { entryId: entry.id })}
      />
      <Button isFlexible label="Move to stage" onPress={() => openStageSheet(entry)} />
    </ButtonRow>
  );
}
