import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useToast } from '@/contexts/ToastContext';
import { FIRM_CATEGORY_LABELS } from '@/domain/firms/firm';
import { EMPTY_ENTRY_VALUES, getFirmEntryId } from '@/domain/pipeline/pipelineEntry';
import { STAGE_LABELS } from '@/domain/pipeline/stage';
import { useFirm } from '@/hooks/useFirms';
import { useAddEntry, usePipelineEntry } from '@/hooks/usePipeline';
import { type ScreenProps } from '@/navigation/routes';

import { FirmFacts } from './FirmFacts';
import { FirmHeading } from './FirmHeading';
import { useDirectoryNotice } from './useDirectoryNotice';
import { FIND_PEOPLE_LABEL, useFindPeople } from './useFindPeople';
import { RecordFallback } from '../common/RecordFallback';
import { ScreenHeader } from '../common/ScreenHeader';
import { EmployerContacts } from '../contacts/EmployerContacts';

export function FirmScreen({ route, navigation }: ScreenProps<'Firm'>): ReactElement | null {
  const { firmId } = route.params;
  const firm = useFirm(firmId);
  const entry = usePipelineEntry(getFirmEntryId(firmId));
  const notice = useDirectoryNotice();
  const addEntry = useAddEntry();
  const findPeople = useFindPeople();
  const showToast = useToast();
  if (!firm) return <RecordFallback name="firm" />;
  if (entry === undefined) return null;

  async function addToPipeline(firmName: string): Promise<void> {
    const result = await addEntry({ ...EMPTY_ENTRY_VALUES, firmId, firmName });
    if (!result.isSaved) return;
    showToast('Added to your pipeline', 'success');
    navigation.navigate('Entry', { entryId: result.output });
  }

  return (
    <ScrollScreen
      header={<ScreenHeader />}
      footer={
        entry ? (
          <Button
            label={`In your pipeline · ${STAGE_LABELS[entry.stage]}`}
            trailingIcon="arrow-forward"
            onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
          />
        ) : (
          <Button icon="add" label="Add to pipeline" onPress={() => addToPipeline(firm.name)} />
        )
      }
    >
      <FirmHeading name={firm.name} firmId={firmId} caption={FIRM_CATEGORY_LABELS[firm.category]} />
      <FirmFacts firm={firm} />
      <Card title="Typical recruiting timing">
        <AppText variant="small">{firm.recruitingTiming}</AppText>
      </Card>
      <ListGroup>
        <ListItem
          icon="logo-linkedin"
          title={FIND_PEOPLE_LABEL}
          onPress={() => findPeople(firm.name)}
        />
      </ListGroup>
      <EmployerContacts company={firm.name} filter={{ firmId }} />
      <AppText variant="caption" color="secondary">
        {notice}
      </AppText>
    </ScrollScreen>
  );
}
