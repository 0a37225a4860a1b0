import { type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { PageHeading } from '@/components/PageHeading';
import { ProgressRow } from '@/components/ProgressRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useCanAccess } from '@/contexts/PremiumContext';
import { sumBy } from '@/domain/collections/collections';
import { formatMinutes } from '@/domain/dates/formatDuration';
import {
  findContinueLesson,
  isLessonComplete,
  type ModuleStatus,
} from '@/domain/lessons/curriculumProgress';
import { joinDetails } from '@/domain/text/joinDetails';
import { useCurriculum } from '@/hooks/useLessons';
import { type ScreenProps, useRootNavigation } from '@/navigation/routes';

import { formatReadingTime } from './lessonCaptions';
import { OrderMarker } from './OrderMarker';
import { RecordFallback } from '../common/RecordFallback';
import { ScreenHeader } from '../common/ScreenHeader';

function ContinueButton({ module }: { module: ModuleStatus }): ReactElement | null {
  const navigation = useRootNavigation();
  const canAccess = useCanAccess();
  const lesson = findContinueLesson(module.lessons, canAccess);
  if (!lesson) return null;

  const openLesson = (): void => navigation.navigate('Lesson', { lessonId: lesson.id });
  return canAccess(lesson) ? (
    <Button
      label={`Read lesson ${lesson.order}`}
      trailingIcon="arrow-forward"
      onPress={openLesson}
    />
  ) : (
    <Button label="Unlock with Premium" icon="lock-closed-outline" onPress={openLesson} />
  );
}

export function LessonListScreen({ navigation, route }: ScreenProps<'Lessons'>): ReactElement {
  const canAccess = useCanAccess();
  const curriculum = useCurriculum();
  const module = curriculum?.modules.find(({ id }) => id === route.params.moduleId);
  if (!module) return <RecordFallback name="module" isLoading={!curriculum} />;

  const { lessons, completedCount, progress } = module;
  const totalMinutes = sumBy(lessons, (lesson) => lesson.readingMinutes);
  return (
    <ScrollScreen gap="lg" header={<ScreenHeader />} footer={<ContinueButton module={module} />}>
      <PageHeading
        label={joinDetails(`Module ${module.order}`, formatMinutes(totalMinutes))}
        title={module.title}
        summary={module.summary}
      />
      <ProgressRow
        label="Module progress"
        progress={progress}
        tone={progress === 1 ? 'success' : 'neutral'}
        caption={`${completedCount} of ${lessons.length} done`}
      />
      <ListGroup>
        {lessons.map((lesson) => (
          <ListItem
            key={lesson.id}
            title={lesson.title}
            subtitle={joinDetails(
              formatReadingTime(lesson),
              isLessonComplete(lesson) && 'Done',
              !canAccess(lesson) && 'Premium',
            )}
            leading={<OrderMarker order={lesson.order} isComplete={isLessonComplete(lesson)} />}
            trailingIcon={canAccess(lesson) ? 'chevron-forward' : 'lock-closed'}
            onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
          />
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}
