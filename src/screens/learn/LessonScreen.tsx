import { type ReactElement } from 'react';

import { useCurriculum } from '@/hooks/useLessons';
import { type ScreenProps } from '@/navigation/routes';

import { LessonReader } from './LessonReader';
import { RecordFallback } from '../common/RecordFallback';
import { AccessGate } from '../premium/AccessGate';

export function LessonScreen({ route }: ScreenProps<'Lesson'>): ReactElement | null {
  const curriculum = useCurriculum();
  if (!curriculum) return null;

  const { modules, lessons } = curriculum;
  const lessonIndex = lessons.findIndex(({ id }) => id === route.params.lessonId);
  const lesson = lessons[lessonIndex];
  const module = modules.find(({ id }) => id === lesson?.moduleId);
  if (!lesson || !module) return <RecordFallback name="lesson" />;

  return (
    <AccessGate item={lesson}>
      <LessonReader module={module} lesson={lesson} nextLesson={lessons[lessonIndex + 1]} />
    </AccessGate>
  );
}
