import { type ReactElement } from 'react';

import { FirmLogo } from '@/components/FirmLogo';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { type Employer, getEmployerEntryId } from '@/domain/contacts/contact';
import { useFirm, useHeadhunter } from '@/hooks/useFirms';
import { usePipelineEntry } from '@/hooks/usePipeline';
import { useRootNavigation } from '@/navigation/routes';

import { FirmRow } from '../firms/FirmRow';
import { EntryRow } from '../pipeline/EntryRow';

/** Links to the most specific page that the employer has: its entry, its firm or its headhunter. */
export function EmployerLink({ employer }: { employer: Employer }): ReactElement | null {
  const navigation = useRootNavigation();
  const entry = usePipelineEntry(getEmployerEntryId(employer));
  const firm = useFirm(employer.firmId);
  const headhunter = useHeadhunter(employer.headhunterId);
  if (entry === undefined) return null;

  function renderRow(): ReactElement {
    if (entry) return <EntryRow entry={entry} />;
    if (firm) return <FirmRow firm={firm} />;
    return (
      <ListItem
        title={employer.company}
        subtitle={headhunter && 'Headhunter'}
        leading={<FirmLogo name={employer.company} />}
        onPress={
          headhunter && (() => navigation.navigate('Headhunter', { headhunterId: headhunter.id }))
        }
      />
    );
  }

  return <ListGroup>{renderRow()}</ListGroup>;
}
