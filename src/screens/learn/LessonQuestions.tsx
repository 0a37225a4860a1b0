import { type ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import { useContent } from '@/contexts/ContentContext';
import { useQuestionStatuses } from '@/hooks/useQuestions';

import { QuestionRow } from '../questions/QuestionRow';

export function LessonQuestions({ questionIds }: { questionIds: string[] }): ReactElement | null {
  const questions = useContent('questions');
  const getStatus = useQuestionStatuses();
  if (!getStatus) return null;

  const lessonQuestions = questionIds.flatMap(
    (id) => questions.find((question) => question.id === id) ?? [],
  );
  return (
    <Section title="Practice it">
      <ListGroup>
        {lessonQuestions.map((question) => (
          <QuestionRow
            key={question.id}
            question={question}
            status={getStatus(question.id)}
            sequenceIds={questionIds}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
