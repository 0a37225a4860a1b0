import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge, type BadgeProps } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ScrollScreen } from '@/components/ScrollScreen';
import { BLANK_ANSWER_TEXTS, caseAnswerFormSchema } from '@/domain/cases/caseAnswerForm';
import { type AnswerKey } from '@/domain/cases/caseStudy';
import {
  ANSWER_FIELDS,
  type AnswerCheck,
  type CaseAnswers,
  checkCaseAnswers,
  describeTolerance,
} from '@/domain/cases/checkCaseAnswers';

import { CheckSummary } from './CheckSummary';
import { buildDiscardRequest } from '../common/buildDiscardRequest';
import { FormNumberField } from '../common/FormNumberField';
import { ScreenHeader } from '../common/ScreenHeader';
import { useLeaveConfirmation } from '../common/useLeaveConfirmation';

const DISCARD_REQUEST = buildDiscardRequest({
  title: 'Discard your figures?',
  message: "They aren't saved when you leave this screen.",
});

const STATUS_BADGES: Record<AnswerCheck['status'], BadgeProps | null> = {
  correct: { label: 'Correct', tone: 'success', icon: 'checkmark' },
  tooHigh: { label: 'Too high', tone: 'danger', icon: 'arrow-up' },
  tooLow: { label: 'Too low', tone: 'danger', icon: 'arrow-down' },
  unanswered: null,
};

export function CaseCheckForm({ answerKey }: { answerKey: AnswerKey }): ReactElement {
  const form = useForm({
    defaultValues: BLANK_ANSWER_TEXTS,
    resolver: zodResolver(caseAnswerFormSchema),
  });
  const texts = useWatch({ control: form.control });
  const [checkedTexts, setCheckedTexts] = useState(BLANK_ANSWER_TEXTS);
  const [checks, setChecks] = useState<AnswerCheck[]>([]);

  const isEdited = ({ id }: { id: keyof AnswerKey }): boolean => texts[id] !== checkedTexts[id];
  const hasEdits = ANSWER_FIELDS.some(isEdited);
  const hasIncorrectAnswer = checks.some(
    ({ status }) => status === 'tooHigh' || status === 'tooLow',
  );

  useLeaveConfirmation(hasEdits || hasIncorrectAnswer, DISCARD_REQUEST);

  function checkAnswers(answers: CaseAnswers): void {
    Keyboard.dismiss();
    setCheckedTexts(form.getValues());
    setChecks(checkCaseAnswers(answerKey, answers));
  }

  return (
    <ScrollScreen
      gap="lg"
      header={<ScreenHeader title="Check your figures" isTask />}
      footer={
        <>
          {checks.length > 0 && !hasEdits && <CheckSummary checks={checks} />}
          <Button label="Check" onPress={form.handleSubmit(checkAnswers)} />
        </>
      }
    >
      <AppText variant="small" color="secondary">
        Use the base case. Leave a figure blank if you haven&apos;t reached it.
      </AppText>
      {ANSWER_FIELDS.map((field) => {
        const check = checks.find(({ id }) => id === field.id);
        const badge = check && !isEdited(field) ? STATUS_BADGES[check.status] : null;
        return (
          <FormNumberField
            key={field.id}
            control={form.control}
            name={field.id}
            label={field.label}
            placeholder={describeTolerance(field)}
            unit={field.unit}
            returnKeyType={field === ANSWER_FIELDS.at(-1) ? 'done' : 'next'}
            {...(badge && { trailing: <Badge {...badge} /> })}
          />
        );
      })}
    </ScrollScreen>
  );
}
