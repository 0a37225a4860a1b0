import { type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { type PipelineEntry } from '@/domain/pipeline/pipelineEntry';

import { useStageSheet } from './useStageSheet';

/** The footer of an entry and of its events. */
export function EntryActions({ entry }: { entry: PipelineEntry }): ReactElement {
  const openStageSheet = useStageSheet();
  return (
    <Row isWrapping>
      <Button isFlexible label="Move to stage" onPress={() => openStageSheet(entry)} />
    </Row>
  );
}
