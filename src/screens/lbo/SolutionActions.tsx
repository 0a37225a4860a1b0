import { type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { useSheet } from '@/contexts/SheetContext';
import { type LboAttempt } from '@/domain/lbo/attempts/lboAttempt';
import { useHaptics } from '@/hooks/useHaptics';
import { useSaveLboSelfGrade } from '@/hooks/useLboAttempts';
import { useRootNavigation } from '@/navigation/routes';

const SELF_GRADE_OPTIONS = [
  { value: 5, label: '5 · Interview ready', subtitle: 'Right, quick and easy to talk through' },
  { value: 4, label: '4 · Solid', subtitle: 'A small slip or a slow step' },
  { value: 3, label: '3 · Getting there', subtitle: 'Knew the method, lost the numbers' },
  { value: 2, label: '2 · Shaky', subtitle: 'Missed a step' },
  { value: 1, label: '1 · Stuck', subtitle: 'Needed the solution to get going' },
];

export function SolutionActions({
  attempt: { id, lboId, selfGrade },
}: {
  attempt: LboAttempt;
}): ReactElement {
  const navigation = useRootNavigation();
  const { showActionSheet } = useSheet();
  const saveSelfGrade = useSaveLboSelfGrade(id);
  const playFeedback = useHaptics();

  async function chooseSelfGrade(): Promise<void> {
    const grade = await showActionSheet({
      title: 'How did you do?',
      options: SELF_GRADE_OPTIONS,
      currentValue: selfGrade,
    });
    if (grade === null) return;
    const { isSaved } = await saveSelfGrade(grade);
    if (isSaved) playFeedback('impact');
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="shuffle"
        label="New numbers"
        isFlexible
        onPress={() => navigation.popTo('PaperLbo', { lboId, numbers: 'new' })}
      />
      <Button
        label={selfGrade === null ? 'Grade yourself' : `Graded ${selfGrade}/5`}
        isFlexible
        onPress={chooseSelfGrade}
      />
    </ButtonRow>
  );
}
