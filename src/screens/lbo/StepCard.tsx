import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { MarkdownText } from '@/components/MarkdownText';
import { type SolutionStep } from '@/domain/lbo/solution/solutionStep';

import { StepTable } from './StepTable';

export function StepCard({ step, index }: { step: SolutionStep; index: number }): ReactElement {
  return (
    <Card>
      <AppText variant="rowTitle" role="heading">{`${index + 1}. ${step.title}`}</AppText>
      <MarkdownText variant="small">{step.text}</MarkdownText>
      {step.table && <StepTable table={step.table} />}
      <Callout title="Shortcut">
        <AppText variant="small">{step.shortcut}</AppText>
      </Callout>
    </Card>
  );
}
