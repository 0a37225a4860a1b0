import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import {
  type CheckpointAmounts,
  findMistake,
  type MistakeDiagnosis,
} from '@/domain/lbo/attempts/findMistake';
import { checkpointFormSchema } from '@/domain/lbo/attempts/formSchemas';
import { type LboAttempt } from '@/domain/lbo/attempts/lboAttempt';

import { MistakeForm } from './MistakeForm';
import { Solution } from './Solution';

/** Switches between the solution and "Find my mistake", and keeps the figures typed there. */
export function AttemptReview({ attempt }: { attempt: LboAttempt }): ReactElement {
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [diagnosis, setDiagnosis] = useState<MistakeDiagnosis | null>(null);
  const { control, handleSubmit } = useForm({
    defaultValues: { equityCheck: '', exitEbitda: '', cumulativeFreeCashFlow: '', exitEquity: '' },
    resolver: zodResolver(checkpointFormSchema),
  });

  function showDiagnosis(amounts: CheckpointAmounts): void {
    const result = findMistake(attempt, amounts);
    if (result) AccessibilityInfo.announceForAccessibility(result.message);
    setDiagnosis(result);
    setIsFormOpen(false);
  }

  return isFormOpen ? (
    <MistakeForm
      attempt={attempt}
      control={control}
      onSubmit={handleSubmit(showDiagnosis)}
      onBack={() => setIsFormOpen(false)}
    />
  ) : (
    <Solution attempt={attempt} diagnosis={diagnosis} onFindMistake={() => setIsFormOpen(true)} />
  );
}
