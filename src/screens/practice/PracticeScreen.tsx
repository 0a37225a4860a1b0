import { type ReactElement } from 'react';

import { LargeTitleBar } from '@/components/LargeTitleBar';
import { Row } from '@/components/Layout';
import { useCurrentTime } from '@/contexts/ClockContext';
import { formatLongDate } from '@/domain/dates/formatDate';

import { CasesTile } from '../cases/CasesTile';
import { TabScrollScreen } from '../common/TabScrollScreen';
import { DealsSection } from '../deals/DealsSection';
import { DailyGoalCard } from '../flashcards/DailyGoalCard';
import { FlashcardsTile } from '../flashcards/FlashcardsTile';
import { PaperLbosTile } from '../lbo/PaperLbosTile';
import { QuestionsTile } from '../questions/QuestionsTile';
import { ReadinessSection } from '../readiness/ReadinessSection';

export function PracticeScreen(): ReactElement {
  const now = useCurrentTime();
  return (
    <TabScrollScreen header={<LargeTitleBar title="Practice" caption={formatLongDate(now)} />}>
      <DailyGoalCard />
      <Row align="stretch" isWrapping>
        <QuestionsTile />
        <PaperLbosTile />
        <CasesTile />
        <FlashcardsTile />
      </Row>
      <ReadinessSection />
      <DealsSection />
    </TabScrollScreen>
  );
}
