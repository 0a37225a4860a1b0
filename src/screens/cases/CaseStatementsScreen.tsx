import { type ReactElement } from 'react';

import { MarkdownText } from '@/components/MarkdownText';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useModelingCase } from '@/hooks/useCases';
import { type ScreenProps } from '@/navigation/routes';

import { RecordFallback } from '../common/RecordFallback';
import { ScreenHeader } from '../common/ScreenHeader';
import { AccessGate } from '../premium/AccessGate';

export function CaseStatementsScreen({ route }: ScreenProps<'CaseStatements'>): ReactElement {
  const caseStudy = useModelingCase(route.params.caseId);
  if (!caseStudy) return <RecordFallback name="case" />;

  return (
    <AccessGate item={caseStudy}>
      <ScrollScreen header={<ScreenHeader title="Projected statements" />}>
        <MarkdownText>{caseStudy.statements}</MarkdownText>
      </ScrollScreen>
    </AccessGate>
  );
}
