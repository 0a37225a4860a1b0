import { LessonListScreen } from '@/screens/learn/LessonListScreen';
import { LessonScreen } from '@/screens/learn/LessonScreen';

import { type LinkPaths, RootStack } from '../routes';

export type LessonParamList = {
  Lessons: { moduleId: string };
  Lesson: { lessonId: string };
};

export const lessonPaths: LinkPaths = { Lessons: 'modules/:moduleId', Lesson: 'lessons/:lessonId' };

export const lessonScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Lessons" component={LessonListScreen} />
    <RootStack.Screen
      name="Lesson"
      component={LessonScreen}
      getId={({ params }) => params.lessonId}
    />
  </RootStack.Group>
);
