import { type ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useCurrentTime } from '@/contexts/ClockContext';
import { getEntryFilter } from '@/domain/contacts/contactSummary';
import { FIRM_CATEGORY_LABELS } from '@/domain/firms/firm';
import { type PipelineEntry } from '@/domain/pipeline/pipelineEntry';
import { STAGE_LABELS } from '@/domain/pipeline/stage';
import { joinDetails } from '@/domain/text/joinDetails';
import { useNextEvent } from '@/hooks/useAgenda';
import { useFirm } from '@/hooks/useFirms';
import { usePipelineEntry } from '@/hooks/usePipeline';
import { type ScreenProps } from '@/navigation/routes';

import { BriefDebriefs } from './BriefDebriefs';
import { WarmUpCard } from './WarmUpCard';
import { EVENT_ICONS, getEventBadge } from '../agenda/agendaBadges';
import { RecordFallback } from '../common/RecordFallback';
import { ScreenHeader } from '../common/ScreenHeader';
import { EmployerContacts } from '../contacts/EmployerContacts';
import { DealsSection } from '../deals/DealsSection';
import { FirmFacts } from '../firms/FirmFacts';
import { FirmHeading } from '../firms/FirmHeading';
import { EntryNotes } from '../pipeline/EntryNotes';

function Brief({ entry }: { entry: PipelineEntry }): ReactElement {
  const now = useCurrentTime();
  const firm = useFirm(entry.firmId);
  const nextEvent = useNextEvent(entry.id);

  return (
    <ScrollScreen header={<ScreenHeader title="Firm brief" />}>
      <FirmHeading
        name={entry.firmName}
        firmId={entry.firmId}
        caption={joinDetails(
          firm && FIRM_CATEGORY_LABELS[firm.category],
          STAGE_LABELS[entry.stage],
        )}
      />
      {nextEvent && (
        <Banner
          tone="info"
          icon={EVENT_ICONS[nextEvent.kind]}
          title={getEventBadge(nextEvent, now).label}
          message={nextEvent.location || undefined}
        />
      )}
      <WarmUpCard stage={entry.stage} />
      {firm && <FirmFacts firm={firm} />}
      <EmployerContacts
        company={entry.firmName}
        filter={getEntryFilter(entry)}
        attendeeIds={nextEvent?.contactIds}
      />
      <BriefDebriefs entry={entry} />
      <EntryNotes entry={entry} />
      <DealsSection />
    </ScrollScreen>
  );
}

export function BriefScreen({ route }: ScreenProps<'Brief'>): ReactElement {
  const entry = usePipelineEntry(route.params.entryId);
  return entry ? (
    <Brief entry={entry} />
  ) : (
    <RecordFallback name="pipeline entry" isLoading={entry === undefined} />
  );
}
