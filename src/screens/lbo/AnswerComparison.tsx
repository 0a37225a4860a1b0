import { type ReactElement } from 'react';

import { type Metric, MetricCards } from '@/components/MetricCards';
import { type AnswerPart } from '@/domain/lbo/attempts/answerParts';

import { STATUS_BADGES } from './lboLabels';

function buildMetric({ label, status, expectedText, actualText }: AnswerPart): Metric {
  const badge = STATUS_BADGES[status];
  const answerText = actualText && `You said ${actualText}`;
  return {
    label,
    value: expectedText,
    badge: { ...badge, label: answerText ?? badge.label },
    description: [`${label} ${expectedText}`, answerText, badge.label].filter(Boolean).join(', '),
  };
}

export function AnswerComparison({ parts }: { parts: readonly AnswerPart[] }): ReactElement {
  return <MetricCards metrics={parts.map(buildMetric)} />;
}
