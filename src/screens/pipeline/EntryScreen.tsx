import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { HeroCard } from '@/components/HeroCard';
import { Column } from '@/components/Layout';
import { ScrollScreen } from '@/components/ScrollScreen';
import { getEntryFilter } from '@/domain/contacts/contactSummary';
import { formatFirmCaption } from '@/domain/firms/firm';
import { isTerminalStage, STAGE_LABELS } from '@/domain/pipeline/stage';
import { useNextEvent } from '@/hooks/useAgenda';
import { useFirm } from '@/hooks/useFirms';
import { usePipelineEntry } from '@/hooks/usePipeline';
import { type ScreenProps } from '@/navigation/routes';

import { EntryActions } from './EntryActions';
import { EntryLinks } from './EntryLinks';
import { EntryNotes } from './EntryNotes';
import { StageProgress } from './StageProgress';
import { FollowUpBanner } from '../agenda/FollowUpBanner';
import { RecordFallback } from '../common/RecordFallback';
import { RecordHeader } from '../common/RecordHeader';
import { RemindersBanner } from '../common/RemindersBanner';
import { EmployerContacts } from '../contacts/EmployerContacts';
import { EntryEvents } from '../events/EntryEvents';
import { FirmHeading } from '../firms/FirmHeading';

export function EntryScreen({ route, navigation }: ScreenProps<'Entry'>): ReactElement {
  const { entryId } = route.params;
  const entry = usePipelineEntry(entryId);
  const firm = useFirm(entry?.firmId ?? null);
  const nextEvent = useNextEvent(entryId);
  if (!entry) return <RecordFallback name="pipeline entry" isLoading={entry === undefined} />;

  const { firmId, firmName, stage, followUpAt } = entry;
  const isActive = !isTerminalStage(stage);
  return (
    <ScrollScreen
      header={
        <RecordHeader
          title="Pipeline"
          onEdit={() => navigation.navigate('EditEntry', { entryId })}
        />
      }
      footer={<EntryActions entry={entry} />}
    >
      <FirmHeading
        name={firmName}
        firmId={firmId}
        caption={firm ? formatFirmCaption(firm) : 'Not in the directory'}
      />
      <HeroCard>
        <Column gap="xs">
          <AppText variant="label" color="secondary">
            Stage
          </AppText>
          <AppText variant="title">{STAGE_LABELS[stage]}</AppText>
        </Column>
        <StageProgress stage={stage} />
      </HeroCard>
      {isActive && <FollowUpBanner kind="entry" id={entryId} name={firmName} time={followUpAt} />}
      {isActive && (followUpAt !== null || nextEvent) && <RemindersBanner />}
      <EntryEvents entry={entry} />
      <EmployerContacts company={firmName} filter={getEntryFilter(entry)} />
      <EntryNotes entry={entry} />
      <EntryLinks entry={entry} />
    </ScrollScreen>
  );
}
