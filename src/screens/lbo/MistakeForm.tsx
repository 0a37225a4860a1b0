import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { type Control } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ScrollScreen } from '@/components/ScrollScreen';
import { type PressHandler } from '@/components/Touchable';
import { listCheckpoints } from '@/domain/lbo/attempts/checkpoints';
import { type CheckpointAmounts } from '@/domain/lbo/attempts/findMistake';
import { type CheckpointInputs } from '@/domain/lbo/attempts/formSchemas';
import { type LboAttempt } from '@/domain/lbo/attempts/lboAttempt';

import { ScratchNotesCard } from './ScratchNotesCard';
import { FormNumberField } from '../common/FormNumberField';
import { ScreenHeader } from '../common/ScreenHeader';

interface MistakeFormProps {
  attempt: LboAttempt;
  control: Control<CheckpointInputs, unknown, CheckpointAmounts>;
  onSubmit: PressHandler;
  /** Called instead of leaving the attempt, for the back button, a swipe or Android's back. */
  onBack: () => void;
}

export function MistakeForm({
  attempt,
  control,
  onSubmit,
  onBack,
}: MistakeFormProps): ReactElement {
  const checkpoints = listCheckpoints(attempt.problem);
  usePreventRemove(true, onBack);

  return (
    <ScrollScreen
      gap="xl"
      header={<ScreenHeader title="Find my mistake" />}
      footer={<Button label="Show me the step" onPress={onSubmit} />}
    >
      <AppText color="secondary">
        Copy these from your page. Leave out any you didn’t reach.
      </AppText>
      {checkpoints.map(({ id, label }, index) => (
        <FormNumberField
          key={id}
          control={control}
          name={id}
          label={label}
          unit="money"
          returnKeyType={index === checkpoints.length - 1 ? 'done' : 'next'}
        />
      ))}
      <ScratchNotesCard notes={attempt.notes} />
    </ScrollScreen>
  );
}
