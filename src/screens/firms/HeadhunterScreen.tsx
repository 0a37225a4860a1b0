import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { BulletList } from '@/components/BulletList';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Section } from '@/components/Section';
import { TagList } from '@/components/TagList';
import { useHeadhunter } from '@/hooks/useFirms';
import { useHeadhunterEntries } from '@/hooks/usePipeline';
import { type ScreenProps } from '@/navigation/routes';

import { FirmHeading } from './FirmHeading';
import { RecordFallback } from '../common/RecordFallback';
import { ScreenHeader } from '../common/ScreenHeader';
import { EmployerContacts } from '../contacts/EmployerContacts';
import { EntryRow } from '../pipeline/EntryRow';

export function HeadhunterScreen({ route, navigation }: ScreenProps<'Headhunter'>): ReactElement {
  const { headhunterId } = route.params;
  const headhunter = useHeadhunter(headhunterId);
  const entries = useHeadhunterEntries(headhunterId) ?? [];
  if (!headhunter) return <RecordFallback name="headhunter" />;

  const { name, region, coverage, reportedClients, processNotes, tips } = headhunter;
  return (
    <ScrollScreen
      header={<ScreenHeader />}
      footer={
        <Button
          icon="person-add-outline"
          label="Add as contact"
          onPress={() => navigation.navigate('NewContact', { company: name, headhunterId })}
        />
      }
    >
      <FirmHeading name={name} caption={`Headhunter · ${region}`} />
      <TagList tags={coverage} />
      {reportedClients.length > 0 && (
        <Card title="Fund coverage">
          <AppText>{reportedClients.join(', ')}</AppText>
          <AppText variant="caption" color="secondary">
            {"Reported by candidates' guides. Coverage changes, so confirm it."}
          </AppText>
        </Card>
      )}
      <Card title="Process notes" caption="General advice">
        <AppText variant="small">{processNotes}</AppText>
      </Card>
      <Card title="Outreach tips" caption="General advice">
        <BulletList items={tips} icon="checkmark-circle" color="success" />
      </Card>
      {entries.length > 0 && (
        <Section title="Your processes">
          <ListGroup>
            {entries.map((entry) => (
              <EntryRow key={entry.id} entry={entry} />
            ))}
          </ListGroup>
        </Section>
      )}
      <EmployerContacts company={name} filter={{ headhunterId }} />
    </ScrollScreen>
  );
}
