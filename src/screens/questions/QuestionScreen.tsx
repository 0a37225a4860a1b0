import { type ReactElement } from 'react';

import { useContent } from '@/contexts/ContentContext';
import { useCanAccess } from '@/contexts/PremiumContext';
import { type Question } from '@/domain/questions/question';
import { findNextQuestion, resolveQuestions } from '@/domain/questions/questionSequence';
import { useQuestionStatuses } from '@/hooks/useQuestions';
import { type ScreenProps } from '@/navigation/routes';

import { QuestionDetail } from './QuestionDetail';
import { RecordFallback } from '../common/RecordFallback';
import { AccessGate } from '../premium/AccessGate';

export function QuestionScreen({
  navigation,
  route,
}: ScreenProps<'Question'>): ReactElement | null {
  const questions = useContent('questions');
  const canAccess = useCanAccess();
  const getStatus = useQuestionStatuses();
  const question = questions.find(({ id }) => id === route.params.questionId);
  if (!question) return <RecordFallback name="question" />;
  if (!getStatus) return null;

  function openQuestion(target: Question): void {
    // A locked question opens above this one, so that closing the Paywall returns here.
    if (canAccess(target)) navigation.setParams({ questionId: target.id });
    else navigation.push('Question', { ...route.params, questionId: target.id });
  }

  const sequence = resolveQuestions(questions, route.params.sequenceIds ?? []);
  return (
    <AccessGate item={question}>
      <QuestionDetail
        key={question.id}
        question={question}
        rating={getStatus(question.id).rating}
        nextQuestion={findNextQuestion(sequence, question.id, canAccess)}
        onOpenQuestion={openQuestion}
      />
    </AccessGate>
  );
}
