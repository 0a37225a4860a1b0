import { type ReactElement } from 'react';

import { useContent } from '@/contexts/ContentContext';
import { useCanAccess } from '@/contexts/PremiumContext';
import { type Question } from '@/domain/questions/question';
import { resolveQuestions } from '@/domain/questions/questionSequence';
import { useMockSession } from '@/hooks/useMockSession';
import { type ScreenProps } from '@/navigation/routes';

import { BookmarkButton } from './BookmarkButton';
import { MockProgress } from './MockProgress';
import { MockStep } from './MockStep';
import { MockSummary } from './MockSummary';
import { RecordFallback } from '../common/RecordFallback';
import { ScreenHeader } from '../common/ScreenHeader';
import { useLeaveConfirmation } from '../common/useLeaveConfirmation';
import { Paywall } from '../premium/Paywall';

function MockInterview({
  title,
  questions,
}: {
  title: string;
  questions: Question[];
}): ReactElement {
  const { startedAt, durationSec, answers, currentQuestion, submitAnswer } =
    useMockSession(questions);
  useLeaveConfirmation(currentQuestion !== undefined, {
    title: 'Leave this interview?',
    message: "The ratings you've given are saved, but you won't get a summary.",
    confirmLabel: 'Leave',
    cancelLabel: 'Keep going',
    isDestructive: true,
  });

  if (!currentQuestion)
    return <MockSummary title={title} answers={answers} durationSec={durationSec} />;

  const questionNumber = answers.length + 1;
  return (
    <MockStep
      key={currentQuestion.id}
      question={currentQuestion}
      isLast={questionNumber === questions.length}
      onSubmit={submitAnswer}
      header={
        <>
          <ScreenHeader
            isTask
            title={title}
            trailing={<BookmarkButton questionId={currentQuestion.id} />}
          />
          <MockProgress
            startedAt={startedAt}
            questionNumber={questionNumber}
            questionCount={questions.length}
          />
        </>
      }
    />
  );
}

/** Leaves locked questions out, and shows the Paywall if every question is locked. */
export function MockInterviewScreen({ route }: ScreenProps<'MockInterview'>): ReactElement {
  const canAccess = useCanAccess();
  const questions = resolveQuestions(useContent('questions'), route.params.questionIds);
  const unlockedQuestions = questions.filter(canAccess);

  if (questions.length === 0) return <RecordFallback name="interview" />;
  if (unlockedQuestions.length === 0) return <Paywall />;
  return (
    <MockInterview title={route.params.title ?? 'Mock interview'} questions={unlockedQuestions} />
  );
}
