import { useState } from 'react';

import { getElapsedSeconds } from '@/domain/dates/getElapsedSeconds';
import { type MockAnswer } from '@/domain/questions/mockInterview';
import { type Question } from '@/domain/questions/question';

interface MockSession {
  startedAt: number;
  /** The time from the start to the latest submitted answer. */
  durationSec: number;
  answers: MockAnswer[];
  /** Undefined when every question is answered. */
  currentQuestion: Question | undefined;
  submitAnswer: (answer: MockAnswer) => void;
}

/** A question that leaves `questions`, as when Premium ends, leaves the queue and the answers. */
export function useMockSession(questions: readonly Question[]): MockSession {
  const [startedAt] = useState(Date.now);
  const [durationSec, setDurationSec] = useState(0);
  const [answersById, setAnswersById] = useState<ReadonlyMap<string, MockAnswer>>(new Map());

  return {
    startedAt,
    durationSec,
    answers: questions.flatMap(({ id }) => answersById.get(id) ?? []),
    currentQuestion: questions.find(({ id }) => !answersById.has(id)),
    submitAnswer(answer) {
      setAnswersById(new Map(answersById).set(answer.question.id, answer));
      setDurationSec(getElapsedSeconds(startedAt, Date.now()));
    },
  };
}
