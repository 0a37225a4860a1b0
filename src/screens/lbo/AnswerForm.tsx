import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useDialog } from '@/contexts/DialogContext';
import { formatTimer } from '@/domain/dates/formatDuration';
import { SKIPPED_ANSWERS } from '@/domain/lbo/attempts/answerParts';
import { createAnswerFormSchema } from '@/domain/lbo/attempts/formSchemas';
import { IRR_RULE, MOIC_RULE } from '@/domain/lbo/attempts/gradeAttempt';
import { type LboAttempt } from '@/domain/lbo/attempts/lboAttempt';
import { calculateLboAnswer } from '@/domain/lbo/lboAnswer';
import { formatMultiple } from '@/domain/numbers/formatNumber';
import { formatCount } from '@/domain/text/formatCount';
import { useSaveLboAnswers } from '@/hooks/useLboAttempts';

import { ScratchNotesCard } from './ScratchNotesCard';
import { buildDiscardRequest } from '../common/buildDiscardRequest';
import { FormNumberField } from '../common/FormNumberField';
import { ScreenHeader } from '../common/ScreenHeader';
import { useLeaveConfirmation } from '../common/useLeaveConfirmation';

const DISCARD_REQUEST = buildDiscardRequest({
  title: 'Discard your answer?',
  message: "What you entered hasn't been checked.",
});

export function AnswerForm({ attempt }: { attempt: LboAttempt }): ReactElement {
  const saveAnswers = useSaveLboAnswers(attempt.id);
  const { confirmAction } = useDialog();
  const { solved } = calculateLboAnswer(attempt.problem);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { answerIrr: '', answerMoic: '', answerSolved: '' },
    resolver: zodResolver(createAnswerFormSchema(solved?.unit)),
  });
  useLeaveConfirmation(formState.isDirty, DISCARD_REQUEST);

  async function handleSkip(): Promise<void> {
    if (formState.isDirty && !(await confirmAction(DISCARD_REQUEST))) return;
    await saveAnswers(SKIPPED_ANSWERS);
  }

  return (
    <ScrollScreen
      gap="xl"
      header={<ScreenHeader isTask title="Your answer" />}
      footer={
        <ButtonRow>
          <Button variant="secondary" label="Skip" isFlexible onPress={handleSkip} />
          <Button label="Check answer" isFlexible onPress={handleSubmit(saveAnswers)} />
        </ButtonRow>
      }
    >
      <Banner
        tone={attempt.timedOut ? 'warning' : 'neutral'}
        icon="stopwatch-outline"
        title={attempt.timedOut ? "Time's up" : `Submitted in ${formatTimer(attempt.durationSec)}`}
        message="Enter what you got, or skip to the solution."
      />
      <FormNumberField
        control={control}
        name="answerIrr"
        label="IRR"
        unit="percent"
        hint={`Correct within ${formatCount(IRR_RULE.tolerance * 100, 'percentage point')}`}
      />
      <FormNumberField
        control={control}
        name="answerMoic"
        label="MOIC"
        unit="multiple"
        hint={`Correct within ${formatMultiple(MOIC_RULE.tolerance)}`}
        returnKeyType={solved ? 'next' : 'done'}
      />
      {solved && (
        <FormNumberField
          control={control}
          name="answerSolved"
          label={solved.label}
          unit={solved.unit}
          hint={`Correct ${solved.toleranceText}`}
          returnKeyType="done"
        />
      )}
      <ScratchNotesCard notes={attempt.notes} />
    </ScrollScreen>
  );
}
