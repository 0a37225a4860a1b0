import { type QuestionCategory, type Track } from '@/domain/questions/question';
import { MockInterviewScreen } from '@/screens/questions/MockInterviewScreen';
import { MockSetupScreen } from '@/screens/questions/MockSetupScreen';
import { QuestionListScreen } from '@/screens/questions/QuestionListScreen';
import { QuestionScreen } from '@/screens/questions/QuestionScreen';

import { type LinkPaths, RootStack } from '../routes';

export type QuestionParamList = {
  Questions: { category?: QuestionCategory } | undefined;
  /**
   * "Next question" follows `sequenceIds`. It is a snapshot of the list, because opening or rating a
   * question can remove it from the list's filter.
   */
  Question: { questionId: string; sequenceIds?: string[] };
  /** Preselects `category`, or else every category of `track`. */
  MockSetup: { track?: Track; category?: QuestionCategory } | undefined;
  MockInterview: { questionIds: string[]; title?: string };
};

const parseIds = (text: string): string[] => text.split(',');
const stringifyIds = (ids: string[]): string => ids.join(',');

export const questionPaths: LinkPaths = {
  Questions: 'questions',
  Question: {
    path: 'questions/:questionId',
    parse: { sequenceIds: parseIds },
  },
  MockSetup: 'mock',
  MockInterview: {
    path: 'mock/:questionIds',
    parse: { questionIds: parseIds },
    stringify: { questionIds: stringifyIds },
  },
};

// `getId` opens a new screen for new parameters, where an open one would keep its state.
export const questionScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="Questions"
      component={QuestionListScreen}
      getId={({ params }) => params?.category}
    />
    <RootStack.Screen name="Question" component={QuestionScreen} />
    <RootStack.Screen name="MockSetup" component={MockSetupScreen} />
    <RootStack.Screen
      name="MockInterview"
      component={MockInterviewScreen}
      getId={({ params }) => stringifyIds(params.questionIds)}
    />
  </RootStack.Group>
);
