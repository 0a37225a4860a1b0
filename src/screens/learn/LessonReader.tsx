import { type ReactElement, useState } from 'react';
import { type NativeScrollEvent, StyleSheet } from 'react-native';

import { MarkdownText } from '@/components/MarkdownText';
import { PageHeading } from '@/components/PageHeading';
import { ProgressBar } from '@/components/ProgressBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import { type ModuleStatus } from '@/domain/lessons/curriculumProgress';
import { roundToDecimals } from '@/domain/numbers/rounding';
import { spacing } from '@/theme/spacing';

import { LessonActions, type LessonActionsProps } from './LessonActions';
import { formatLessonCaption } from './lessonCaptions';
import { LessonQuestions } from './LessonQuestions';
import { ScreenHeader } from '../common/ScreenHeader';

/** Rounds to a whole percentage, so that most scroll events cause no render. */
function getScrollProgress(event: NativeScrollEvent): number {
  const maxOffset = event.contentSize.height - event.layoutMeasurement.height;
  return maxOffset > 0 ? roundToDecimals(Math.max(0, event.contentOffset.y) / maxOffset, 2) : 1;
}

export function LessonReader({
  module,
  lesson,
  nextLesson,
}: LessonActionsProps & { module: ModuleStatus }): ReactElement {
  const [readingProgress, setReadingProgress] = useState(0);

  return (
    <ScrollScreen
      gap="lg"
      header={
        <>
          <ScreenHeader title={module.title} />
          <ProgressBar label="Reading progress" progress={readingProgress} />
        </>
      }
      footer={<LessonActions lesson={lesson} nextLesson={nextLesson} />}
      onScroll={(event) => setReadingProgress(getScrollProgress(event.nativeEvent))}
    >
      <PageHeading
        label={formatLessonCaption(lesson, module)}
        title={lesson.title}
        style={styles.heading}
      />
      <MarkdownText>{lesson.body}</MarkdownText>
      <LessonQuestions questionIds={lesson.questionIds} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});
