import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Section } from '@/components/Section';
import { CASE_FORMAT_LABELS, CASE_FORMATS } from '@/domain/cases/caseStudy';
import { groupByKey } from '@/domain/collections/collections';
import { useCaseStatuses } from '@/hooks/useCases';

import { CaseRow } from './CaseRow';
import { ScreenHeader } from '../common/ScreenHeader';

export function CaseVaultScreen(): ReactElement | null {
  const statuses = useCaseStatuses();
  if (!statuses) return null;

  const statusesByFormat = groupByKey(statuses, ({ caseStudy }) => caseStudy.format);
  return (
    <ScrollScreen header={<ScreenHeader title="Case Vault" />}>
      <AppText variant="small" color="secondary">
        Read a case here and work it on your laptop against the clock, as you would on the day.
      </AppText>
      {CASE_FORMATS.filter((format) => statusesByFormat.has(format)).map((format) => (
        <Section key={format} title={CASE_FORMAT_LABELS[format]}>
          <ListGroup>
            {statusesByFormat.get(format)?.map((status) => (
              <CaseRow key={status.caseStudy.id} {...status} />
            ))}
          </ListGroup>
        </Section>
      ))}
    </ScrollScreen>
  );
}
