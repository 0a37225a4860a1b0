import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { HeroHeading } from '@/components/HeroHeading';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { Column, Row } from '@/components/Layout';
import { MetricCards } from '@/components/MetricCards';
import { ScrollScreen } from '@/components/ScrollScreen';
import { TextButton } from '@/components/TextButton';
import {
  createQuizAnswerSchema,
  gradeQuizAnswer,
  type QuizQuestion,
  type QuizResponse,
  QUIZ_TOLERANCES,
} from '@/domain/deals/dealQuiz';
import { formatFigure } from '@/domain/deals/figure';
import { useHaptics } from '@/hooks/useHaptics';

import { getResponseBadge } from './getResponseBadge';
import { SIGNED_KEYBOARD_PROPS } from './signedKeyboardProps';
import { FormNumberField } from '../common/FormNumberField';

interface QuizStepProps {
  header: ReactNode;
  codeName: string;
  question: QuizQuestion;
  nextLabel: string;
  onNext: (response: QuizResponse) => void;
}

/** A screen that asks for one figure and then reveals it. Give it the question's `key`. */
export function QuizStep({
  header,
  codeName,
  question,
  nextLabel,
  onNext,
}: QuizStepProps): ReactElement {
  const playFeedback = useHaptics();
  const [response, setResponse] = useState<QuizResponse | null>(null);
  const { control, handleSubmit } = useForm({
    defaultValues: { answer: '' },
    resolver: zodResolver(createQuizAnswerSchema(question.unit)),
  });

  useAnnouncement(
    response ? `${formatFigure(question)}. ${getResponseBadge(response).label}` : undefined,
  );

  function revealFigure(answer: number | null): void {
    playFeedback('impact');
    setResponse(gradeQuizAnswer(question, answer));
  }

  const checkAnswer = handleSubmit(({ answer }) => revealFigure(answer));
  return (
    <ScrollScreen
      gap="lg"
      header={header}
      footer={
        response ? (
          <Button label={nextLabel} trailingIcon="arrow-forward" onPress={() => onNext(response)} />
        ) : (
          <Button label="Check" onPress={checkAnswer} />
        )
      }
    >
      <HeroCard>
        <Row>
          <HeroHeading
            label={codeName}
            title={question.prompt}
            caption={QUIZ_TOLERANCES[question.unit].hint}
          />
        </Row>
      </HeroCard>
      {response ? (
        <MetricCards
          metrics={[
            {
              label: question.label,
              value: formatFigure(question),
              badge: getResponseBadge(response),
            },
          ]}
        />
      ) : (
        <Column gap="xs">
          <FormNumberField
            {...SIGNED_KEYBOARD_PROPS}
            unit={question.unit}
            control={control}
            name="answer"
            label="Your answer"
            autoFocus
            returnKeyType="done"
            onSubmitEditing={checkAnswer}
          />
          <TextButton label="Show me" color="secondary" onPress={() => revealFigure(null)} />
        </Column>
      )}
    </ScrollScreen>
  );
}
