import { type ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { type AnswerCheck } from '@/domain/cases/checkCaseAnswers';

export function CheckSummary({ checks }: { checks: readonly AnswerCheck[] }): ReactElement {
  const answeredCount = checks.filter(({ status }) => status !== 'unanswered').length;
  const correctCount = checks.filter(({ status }) => status === 'correct').length;

  if (answeredCount === 0) {
    return (
      <Banner
        isAnnounced
        tone="info"
        icon="information-circle-outline"
        title="Enter at least one figure"
      />
    );
  }
  if (correctCount < answeredCount) {
    return (
      <Banner
        isAnnounced
        tone="warning"
        icon="alert-circle-outline"
        title={`${correctCount} of ${answeredCount} correct`}
        message="Start with the earliest miss."
      />
    );
  }
  const title = correctCount === checks.length ? 'Your model ties out' : 'Correct so far';
  return <Banner isAnnounced tone="success" icon="checkmark-circle-outline" title={title} />;
}
