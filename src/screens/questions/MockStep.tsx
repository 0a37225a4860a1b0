import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { ScrollScreen } from '@/components/ScrollScreen';
import { getElapsedSeconds } from '@/domain/dates/getElapsedSeconds';
import { type MockAnswer } from '@/domain/questions/mockInterview';
import { type Question } from '@/domain/questions/question';
import { type Rating } from '@/domain/questions/questionProgress';
import { useRecordQuestionView } from '@/hooks/useQuestions';

import { QuestionAnswer } from './QuestionAnswer';
import { QuestionPrompt } from './QuestionPrompt';
import { RatingButtons } from './RatingButtons';

interface MockStepProps {
  question: Question;
  header: ReactNode;
  isLast: boolean;
  onSubmit: (answer: MockAnswer) => void;
}

/** One question of a mock interview, timed from mount. Give it the question's id as its `key`. */
export function MockStep({ question, header, isLast, onSubmit }: MockStepProps): ReactElement {
  const [startedAt] = useState(Date.now);
  const [revealedAt, setRevealedAt] = useState<number | null>(null);
  const [checkedIndexes, setCheckedIndexes] = useState<number[]>([]);
  const [rating, setRating] = useState<Rating | null>(null);
  const isRevealed = revealedAt !== null;
  useRecordQuestionView(question.id);

  function submitAnswer(): void {
    if (!isRevealed || !rating) return;
    const durationSec = getElapsedSeconds(startedAt, revealedAt);
    onSubmit({ question, rating, durationSec, checkedIndexes });
  }

  const footer = isRevealed ? (
    <>
      <RatingButtons
        questionId={question.id}
        caption="Tick the key points you hit, then rate it."
        value={rating}
        onSaved={setRating}
      />
      <Button
        label={isLast ? 'See summary' : 'Next question'}
        trailingIcon="arrow-forward"
        isDisabled={!rating}
        onPress={submitAnswer}
      />
    </>
  ) : (
    <Button label="Reveal answer" onPress={() => setRevealedAt(Date.now())} />
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <QuestionPrompt question={question} isAnswerRevealed={isRevealed} />
      <QuestionAnswer
        question={question}
        isRevealed={isRevealed}
        checkedIndexes={checkedIndexes}
        onChangeCheckedIndexes={setCheckedIndexes}
      />
    </ScrollScreen>
  );
}
