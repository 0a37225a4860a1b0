import { type ReactElement } from 'react';

import { useCaseStatuses } from '@/hooks/useCases';
import { type ScreenProps } from '@/navigation/routes';

import { CaseDetail } from './CaseDetail';
import { RecordFallback } from '../common/RecordFallback';
import { AccessGate } from '../premium/AccessGate';

export function CaseScreen({ route }: ScreenProps<'Case'>): ReactElement {
  const statuses = useCaseStatuses();
  const status = statuses?.find(({ caseStudy }) => caseStudy.id === route.params.caseId);
  if (!status) return <RecordFallback name="case" isLoading={!statuses} />;

  return (
    <AccessGate item={status.caseStudy}>
      <CaseDetail key={status.caseStudy.id} {...status} />
    </AccessGate>
  );
}
