import { type ReactElement } from 'react';

import { useModelingCase } from '@/hooks/useCases';
import { type ScreenProps } from '@/navigation/routes';

import { CaseCheckForm } from './CaseCheckForm';
import { RecordFallback } from '../common/RecordFallback';
import { AccessGate } from '../premium/AccessGate';

export function CaseCheckScreen({ route }: ScreenProps<'CaseCheck'>): ReactElement {
  const caseStudy = useModelingCase(route.params.caseId);
  if (!caseStudy) return <RecordFallback name="case" />;

  return (
    <AccessGate item={caseStudy}>
      <CaseCheckForm answerKey={caseStudy.answerKey} />
    </AccessGate>
  );
}
