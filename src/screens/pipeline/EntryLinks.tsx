import { type ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Section } from '@/components/Section';
import { type PipelineEntry } from '@/domain/pipeline/pipelineEntry';
import { useFirm, useHeadhunter } from '@/hooks/useFirms';
import { useRootNavigation } from '@/navigation/routes';

import { FIND_PEOPLE_LABEL, useFindPeople } from '../firms/useFindPeople';

export function EntryLinks({ entry }: { entry: PipelineEntry }): ReactElement {
  const navigation = useRootNavigation();
  const firm = useFirm(entry.firmId);
  const headhunter = useHeadhunter(entry.headhunterId);
  const findPeople = useFindPeople();

  return (
    <Section title="Research">
      <ListGroup>
        {firm && (
          <ListItem
            icon="business-outline"
            title="Firm profile"
            onPress={() => navigation.navigate('Firm', { firmId: firm.id })}
          />
        )}
        {headhunter && (
          <ListItem
            icon="briefcase-outline"
            title="Headhunter"
            subtitle={headhunter.name}
            onPress={() => navigation.navigate('Headhunter', { headhunterId: headhunter.id })}
          />
        )}
        <ListItem
          icon="logo-linkedin"
          title={FIND_PEOPLE_LABEL}
          onPress={() => findPeople(entry.firmName)}
        />
      </ListGroup>
    </Section>
  );
}
