import { type ReactElement } from 'react';

import { NextStepCard } from '@/components/NextStepCard';
import { useCanAccess } from '@/contexts/PremiumContext';
import { findContinueLesson, isLessonComplete } from '@/domain/lessons/curriculumProgress';
import { joinDetails } from '@/domain/text/joinDetails';
import { type Curriculum } from '@/hooks/useLessons';
import { useRootNavigation } from '@/navigation/routes';

import { formatLessonCaption } from './lessonCaptions';

export function ContinueCard({ curriculum }: { curriculum: Curriculum }): ReactElement {
  const navigation = useRootNavigation();
  const canAccess = useCanAccess();
  const lesson = findContinueLesson(curriculum.lessons, canAccess);
  const module = curriculum.modules.find(({ id }) => id === lesson?.moduleId);

  if (!lesson || !module) {
    return (
      <NextStepCard
        label="Curriculum complete"
        title="Now say it out loud"
        caption="Keep it fresh in Practice"
        icon="arrow-forward"
        progress={1}
        onPress={() => navigation.navigate('Tabs', { screen: 'Practice' })}
      />
    );
  }

  const isLocked = !canAccess(lesson);
  const unlockedLabel = curriculum.lessons.some(isLessonComplete) ? 'Continue' : 'Start here';
  return (
    <NextStepCard
      label={joinDetails(isLocked ? 'Up next' : unlockedLabel, `Module ${module.order}`)}
      title={lesson.title}
      caption={isLocked ? 'Unlock with Premium' : formatLessonCaption(lesson, module)}
      icon={isLocked ? 'lock-closed' : 'arrow-forward'}
      progress={module.progress}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
    />
  );
}
