import {
  type NavigatorScreenParams,
  type PathConfigMap,
  useNavigation,
} from '@react-navigation/native';
import {
  createStackNavigator,
  type StackNavigationProp,
  type StackScreenProps,
} from '@react-navigation/stack';

import { type AccountParamList } from './stacks/accountStack';
import { type CaseParamList } from './stacks/caseStack';
import { type ContactParamList } from './stacks/contactStack';
import { type CsvParamList } from './stacks/csvStack';
import { type DealParamList } from './stacks/dealStack';
import { type FirmParamList } from './stacks/firmStack';
import { type FlashcardParamList } from './stacks/flashcardStack';
import { type LboParamList } from './stacks/lboStack';
import { type LessonParamList } from './stacks/lessonStack';
import { type MeParamList } from './stacks/meStack';
import { type OverviewParamList } from './stacks/overviewStack';
import { type PipelineParamList } from './stacks/pipelineStack';
import { type QuestionParamList } from './stacks/questionStack';

export type TabParamList = {
  Learn: undefined;
  Practice: undefined;
  Firms: undefined;
  Pipeline: undefined;
  Me: undefined;
};

export type RootParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList>;
} & ContactParamList &
  FirmParamList &
  FlashcardParamList &
  MeParamList &
  AccountParamList &
  CaseParamList &
  CsvParamList &
  DealParamList &
  LboParamList &
  LessonParamList &
  QuestionParamList &
  OverviewParamList &
  PipelineParamList;

export type ScreenProps<Name extends keyof RootParamList> = StackScreenProps<RootParamList, Name>;

/** The path of each screen that a `hurdle://` link can open. */
export type LinkPaths = PathConfigMap<RootParamList>;

export const RootStack = createStackNavigator<RootParamList>();

export function useRootNavigation(): StackNavigationProp<RootParamList> {
  return useNavigation();
}
