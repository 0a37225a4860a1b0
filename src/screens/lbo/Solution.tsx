import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Section } from '@/components/Section';
import { formatTimer } from '@/domain/dates/formatDuration';
import { listAnswerParts } from '@/domain/lbo/attempts/answerParts';
import { type MistakeDiagnosis } from '@/domain/lbo/attempts/findMistake';
import { gradeAttempt } from '@/domain/lbo/attempts/gradeAttempt';
import { type LboAttempt } from '@/domain/lbo/attempts/lboAttempt';
import { buildIrrGrid } from '@/domain/lbo/solution/buildIrrGrid';
import { buildSolutionSteps } from '@/domain/lbo/solution/buildSolutionSteps';
import { buildValueBridgeBars } from '@/domain/lbo/solution/buildValueBridgeBars';
import { joinDetails } from '@/domain/text/joinDetails';

import { AnswerComparison } from './AnswerComparison';
import { IrrGridCard } from './IrrGridCard';
import { getAttemptBadge } from './lboLabels';
import { ProblemStatement } from './ProblemStatement';
import { ScratchNotesCard } from './ScratchNotesCard';
import { SolutionActions } from './SolutionActions';
import { StepCard } from './StepCard';
import { ValueBridgeChart } from './ValueBridgeChart';
import { ScreenHeader } from '../common/ScreenHeader';

interface SolutionProps {
  attempt: LboAttempt;
  /** The solution scrolls to this diagnosis's step and shows its message there. */
  diagnosis: MistakeDiagnosis | null;
  onFindMistake: () => void;
}

export function Solution({ attempt, diagnosis, onFindMistake }: SolutionProps): ReactElement {
  const { problem, durationSec, isVariant, notes } = attempt;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [diagnosisOffset, setDiagnosisOffset] = useState<number | null>(null);

  useEffect(() => {
    if (diagnosisOffset !== null)
      scrollRef.current?.scrollTo({ y: diagnosisOffset, animated: false });
  }, [diagnosisOffset]);

  return (
    <ScrollScreen
      ref={scrollRef}
      header={<ScreenHeader isTask title="Solution" />}
      footer={<SolutionActions attempt={attempt} />}
    >
      <Row gap="sm" isWrapping>
        <Badge {...getAttemptBadge(attempt)} />
        <AppText variant="caption" color="secondary">
          {joinDetails(formatTimer(durationSec), problem.title, isVariant && 'New numbers')}
        </AppText>
      </Row>
      <AnswerComparison parts={listAnswerParts(attempt)} />
      {gradeAttempt(attempt).overall !== 'correct' && (
        <ListGroup>
          <ListItem
            icon="search-outline"
            title="Find my mistake"
            subtitle="See where your figures first differ"
            onPress={onFindMistake}
          />
        </ListGroup>
      )}
      <ValueBridgeChart bars={buildValueBridgeBars(problem.assumptions)} />
      {buildSolutionSteps(problem).map((step, index) =>
        step.id === diagnosis?.stepId ? (
          <Column
            key={step.id}
            role="group"
            aria-label="Step to check"
            gap="sm"
            onLayout={(event) => setDiagnosisOffset(event.nativeEvent.layout.y)}
          >
            <Banner
              tone="warning"
              icon="search-outline"
              title="Check this step"
              message={diagnosis.message}
            />
            <StepCard step={step} index={index} />
          </Column>
        ) : (
          <StepCard key={step.id} step={step} index={index} />
        ),
      )}
      <IrrGridCard grid={buildIrrGrid(problem)} />
      <Card title="Takeaway">
        <AppText variant="small">{problem.takeaway}</AppText>
      </Card>
      <ScratchNotesCard notes={notes} />
      <Section title="The prompt">
        <ProblemStatement problem={problem} />
      </Section>
    </ScrollScreen>
  );
}
