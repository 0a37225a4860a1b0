import { type ReactElement, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { NoteField } from '@/components/NoteField';
import { ScrollScreen } from '@/components/ScrollScreen';
import { type LboAttempt } from '@/domain/lbo/attempts/lboAttempt';
import { useAutosavedText } from '@/hooks/useAutosavedText';
import { useFinishLboAttempt, useSaveLboNotes } from '@/hooks/useLboAttempts';

import { Countdown } from './Countdown';
import { ProblemStatement } from './ProblemStatement';
import { ScratchNotesCard } from './ScratchNotesCard';
import { ScreenHeader } from '../common/ScreenHeader';

/**
 * The notes open in the footer, which stays above the keyboard. The countdown then moves into the
 * title bar, so that the prompt keeps enough height to scroll.
 */
export function Runner({ attempt }: { attempt: LboAttempt }): ReactElement {
  const finishAttempt = useFinishLboAttempt();
  const notes = useAutosavedText(attempt.notes, useSaveLboNotes(attempt.id));
  const [isEditingNotes, setIsEditingNotes] = useState(false);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  const header = isEditingNotes ? (
    <ScreenHeader
      isTask
      trailing={
        <Row>
          <Countdown attempt={attempt} isCompact />
          <IconButton
            icon="chevron-down"
            label="Hide notes"
            variant="filled"
            onPress={() => setIsEditingNotes(false)}
          />
        </Row>
      }
    />
  ) : (
    <>
      <ScreenHeader isTask title={attempt.problem.title} />
      <Countdown attempt={attempt} />
    </>
  );

  const footer = isEditingNotes ? (
    <>
      <NoteField
        {...notes}
        label="Scratch notes"
        placeholder="Price, debt, equity…"
        autoFocus
        hasFixedHeight
      />
      {!isKeyboardVisible && <Button label="Submit" onPress={() => finishAttempt(attempt.id)} />}
    </>
  ) : (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="create-outline"
        label="Notes"
        isFlexible
        onPress={() => setIsEditingNotes(true)}
      />
      <Button label="Submit" isFlexible onPress={() => finishAttempt(attempt.id)} />
    </ButtonRow>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <ProblemStatement problem={attempt.problem} />
      {!isEditingNotes && <ScratchNotesCard notes={notes.value} />}
    </ScrollScreen>
  );
}
