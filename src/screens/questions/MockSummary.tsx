import { type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { HeroHeading } from '@/components/HeroHeading';
import { Row } from '@/components/Layout';
import { ListGroup } from '@/components/ListGroup';
import { ProgressRing } from '@/components/ProgressRing';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Section } from '@/components/Section';
import { StatStrip } from '@/components/StatStrip';
import { formatTimer } from '@/domain/dates/formatDuration';
import { type MockAnswer, summarizeAnswers } from '@/domain/questions/mockInterview';
import { formatCount } from '@/domain/text/formatCount';
import { useRootNavigation } from '@/navigation/routes';

import { CategoryRatingsRow } from './CategoryRatingsRow';
import { MockAnswerCard } from './MockAnswerCard';
import { useStartInterview } from './useStartInterview';
import { ScreenHeader } from '../common/ScreenHeader';

interface MockSummaryProps {
  title: string;
  answers: readonly MockAnswer[];
  durationSec: number;
}

export function MockSummary({ title, answers, durationSec }: MockSummaryProps): ReactElement {
  const navigation = useRootNavigation();
  const startInterview = useStartInterview();
  const result = summarizeAnswers(answers);
  const { strong: strongCount, weak: weakCount } = result.ratingCounts;
  const weakAnswersLabel = formatCount(weakCount, 'weak answer');

  function retryWeakQuestions(): void {
    startInterview({ questionIds: result.weakQuestionIds, title });
  }

  return (
    <ScrollScreen
      header={<ScreenHeader isTask title="Summary" />}
      footer={
        <>
          {weakCount > 0 && (
            <Button
              variant="secondary"
              icon="refresh"
              label={`Retry ${weakAnswersLabel}`}
              onPress={retryWeakQuestions}
            />
          )}
          <Button label="Done" onPress={navigation.goBack} />
        </>
      }
    >
      <HeroCard>
        <Row>
          <HeroHeading
            label={title}
            title={`${strongCount} of ${answers.length} strong`}
            caption={weakCount > 0 ? weakAnswersLabel : 'No weak answers'}
          />
          <ProgressRing count={strongCount} total={answers.length} />
        </Row>
      </HeroCard>
      <StatStrip
        stats={[
          { label: 'Total time', value: formatTimer(durationSec) },
          { label: 'Per answer', value: formatTimer(result.averageDurationSec) },
          { label: 'Key points', value: `${result.checkedKeyPointCount}/${result.keyPointCount}` },
        ]}
      />
      <Section title="By category">
        <ListGroup>
          {result.categories.map(({ category, ratingCounts }) => (
            <CategoryRatingsRow key={category} category={category} ratingCounts={ratingCounts} />
          ))}
        </ListGroup>
      </Section>
      <Section title="Your answers">
        {answers.map((answer) => (
          <MockAnswerCard key={answer.question.id} answer={answer} />
        ))}
      </Section>
    </ScrollScreen>
  );
}
