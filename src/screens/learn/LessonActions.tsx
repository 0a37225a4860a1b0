import { type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { useCanAccess } from '@/contexts/PremiumContext';
import { isLessonComplete, type LessonStatus } from '@/domain/lessons/curriculumProgress';
import { type Lesson } from '@/domain/lessons/lesson';
import { useHaptics } from '@/hooks/useHaptics';
import { useSetLessonCompletion } from '@/hooks/useLessons';
import { useRootNavigation } from '@/navigation/routes';

export interface LessonActionsProps {
  lesson: LessonStatus;
  /** Undefined for the last lesson of the curriculum. */
  nextLesson: Lesson | undefined;
}

export function LessonActions({ lesson, nextLesson }: LessonActionsProps): ReactElement {
  const navigation = useRootNavigation();
  const canAccess = useCanAccess();
  const playFeedback = useHaptics();
  const setLessonCompletion = useSetLessonCompletion();
  const isComplete = isLessonComplete(lesson);
  const completionIcon = isComplete ? 'checkmark-circle' : 'checkmark';
  const nextIcon = nextLesson && canAccess(nextLesson) ? 'arrow-forward' : 'lock-closed';

  async function toggleCompletion(): Promise<void> {
    const { isSaved } = await setLessonCompletion({ lessonId: lesson.id, isComplete: !isComplete });
    if (isSaved && !isComplete) playFeedback('success');
  }

  function openLesson(target: Lesson): void {
    // A locked lesson opens above this one, so that closing the Paywall returns here.
    if (canAccess(target)) navigation.replace('Lesson', { lessonId: target.id });
    else navigation.navigate('Lesson', { lessonId: target.id });
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={completionIcon}
        label={isComplete ? 'Done · Undo' : 'Mark complete'}
        onPress={toggleCompletion}
        isFlexible
      />
      {nextLesson ? (
        <Button
          label="Next lesson"
          trailingIcon={nextIcon}
          onPress={() => openLesson(nextLesson)}
          isFlexible
        />
      ) : (
        <Button
          label="Back to Learn"
          onPress={() => navigation.popTo('Tabs', { screen: 'Learn' })}
          isFlexible
        />
      )}
    </ButtonRow>
  );
}
