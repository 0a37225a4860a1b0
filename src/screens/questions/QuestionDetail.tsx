import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useCanAccess } from '@/contexts/PremiumContext';
import { type Question, TRACK_LABELS } from '@/domain/questions/question';
import { type Rating } from '@/domain/questions/questionProgress';
import { useNote, useSaveNote } from '@/hooks/useNotes';
import { useRecordQuestionView } from '@/hooks/useQuestions';

import { BookmarkButton } from './BookmarkButton';
import { QuestionAnswer } from './QuestionAnswer';
import { QuestionPrompt } from './QuestionPrompt';
import { RatingButtons } from './RatingButtons';
import { AutosavedNoteField } from '../common/AutosavedNoteField';
import { ScreenHeader } from '../common/ScreenHeader';

interface QuestionDetailProps {
  question: Question;
  rating: Rating | null;
  nextQuestion: Question | undefined;
  onOpenQuestion: (question: Question) => void;
}

/** Starts with the answer hidden. Give it the question's id as its `key`. */
export function QuestionDetail({
  question,
  rating,
  nextQuestion,
  onOpenQuestion,
}: QuestionDetailProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const [checkedIndexes, setCheckedIndexes] = useState<number[]>([]);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const canAccess = useCanAccess();
  const note = useNote('question', question.id);
  const saveNote = useSaveNote('question', question.id);
  useRecordQuestionView(question.id);

  const nextButton = nextQuestion && (
    <Button
      isFlexible={!isRevealed}
      variant={isRevealed && rating ? 'primary' : 'secondary'}
      label={isRevealed ? 'Next question' : 'Skip'}
      trailingIcon={canAccess(nextQuestion) ? 'arrow-forward' : 'lock-closed'}
      onPress={() => onOpenQuestion(nextQuestion)}
    />
  );

  const footer = isRevealed ? (
    <>
      <RatingButtons questionId={question.id} caption="How did you do?" value={rating} />
      {nextButton}
    </>
  ) : (
    <ButtonRow>
      {nextButton}
      <Button isFlexible label="Reveal answer" onPress={() => setIsRevealed(true)} />
    </ButtonRow>
  );

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={TRACK_LABELS[question.track]}
          trailing={<BookmarkButton questionId={question.id} />}
        />
      }
      // The ratings and the keyboard together would leave a small phone no room for the note.
      footer={isKeyboardVisible ? <Button label="Done" onPress={Keyboard.dismiss} /> : footer}
    >
      <QuestionPrompt question={question} isAnswerRevealed={isRevealed} />
      <QuestionAnswer
        question={question}
        isRevealed={isRevealed}
        checkedIndexes={checkedIndexes}
        onChangeCheckedIndexes={setCheckedIndexes}
      />
      {note !== undefined && (
        <AutosavedNoteField
          label="Private note"
          placeholder="Your version, or what to remember"
          storedText={note}
          onSave={saveNote}
        />
      )}
    </ScrollScreen>
  );
}
