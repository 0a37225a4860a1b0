import { type ReactElement, useState } from 'react';

import { ProgressRow } from '@/components/ProgressRow';
import { type Deal } from '@/domain/deals/deal';
import {
  buildQuizQuestions,
  listMissedQuestions,
  type QuizResponse,
} from '@/domain/deals/dealQuiz';
import { useDealSnapshot } from '@/hooks/useDeals';
import { type ScreenProps } from '@/navigation/routes';

import { MissingFigures } from './MissingFigures';
import { QuizStep } from './QuizStep';
import { QuizSummary } from './QuizSummary';
import { RecordFallback } from '../common/RecordFallback';
import { ScreenHeader } from '../common/ScreenHeader';

const TITLE = 'Quiz me';

function DealQuiz({ deal }: { deal: Deal }): ReactElement {
  const [questions, setQuestions] = useState(() => buildQuizQuestions(deal));
  const [responses, setResponses] = useState<QuizResponse[]>([]);
  const question = questions[responses.length];
  const questionNumber = responses.length + 1;
  const titleBar = <ScreenHeader title={TITLE} isTask />;

  function retryMissedQuestions(): void {
    setQuestions(listMissedQuestions(responses));
    setResponses([]);
  }

  if (questions.length === 0) {
    return (
      <MissingFigures
        dealId={deal.id}
        title={TITLE}
        message="Add revenue, EBITDA or another figure to be quizzed on it."
      />
    );
  }
  if (!question) {
    return (
      <QuizSummary
        header={titleBar}
        codeName={deal.codeName}
        responses={responses}
        onRetryMissed={retryMissedQuestions}
      />
    );
  }
  return (
    <QuizStep
      key={question.key}
      header={
        <>
          {titleBar}
          <ProgressRow
            label="Quiz progress"
            progress={questionNumber / questions.length}
            caption={`${questionNumber} of ${questions.length}`}
          />
        </>
      }
      codeName={deal.codeName}
      question={question}
      nextLabel={questionNumber === questions.length ? 'See results' : 'Next'}
      onNext={(response) => setResponses([...responses, response])}
    />
  );
}

export function DealQuizScreen({ route }: ScreenProps<'DealQuiz'>): ReactElement {
  const deal = useDealSnapshot(route.params.dealId);
  if (!deal) return <RecordFallback name="deal" isLoading={deal === undefined} />;
  return <DealQuiz deal={deal} />;
}
