import { type ReactElement } from 'react';

import { BadgeList } from '@/components/BadgeList';
import { MarkdownText } from '@/components/MarkdownText';
import { CASE_FORMAT_LABELS, type CaseStudy } from '@/domain/cases/caseStudy';

import { formatTimeLimit } from '../common/formatTimeLimit';

export function ScenarioTab({ caseStudy }: { caseStudy: CaseStudy }): ReactElement {
  return (
    <>
      <BadgeList
        badges={[
          { label: CASE_FORMAT_LABELS[caseStudy.format] },
          { label: formatTimeLimit(caseStudy), icon: 'timer-outline' },
        ]}
      />
      <MarkdownText>{caseStudy.scenario}</MarkdownText>
    </>
  );
}
