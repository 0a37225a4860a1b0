import { type ReactElement } from 'react';

import { FirmLogo } from '@/components/FirmLogo';
import { ListItem } from '@/components/ListItem';
import { type PipelineEntry } from '@/domain/pipeline/pipelineEntry';
import { formatStageProgress, STAGE_LABELS } from '@/domain/pipeline/stage';
import { joinDetails } from '@/domain/text/joinDetails';
import { useRootNavigation } from '@/navigation/routes';

/** A link to a pipeline entry from another record's screen. */
export function EntryRow({ entry }: { entry: PipelineEntry }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ListItem
      title={entry.firmName}
      subtitle={joinDetails(STAGE_LABELS[entry.stage], formatStageProgress(entry.stage))}
      leading={<FirmLogo name={entry.firmName} firmId={entry.firmId} />}
      onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
    />
  );
}
