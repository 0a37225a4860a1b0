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

import { type ContactParamList } from './stacks/contactStack';
import { type FirmParamList } from './stacks/firmStack';
import { type FlashcardParamList } from './stacks/flashcardStack';
import { type MeParamList } from './stacks/meStack';
import { type PipelineParamList } from './stacks/pipelineStack';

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
  PipelineParamList;

export type ScreenProps<Name extends keyof RootParamList> = StackScreenProps<RootParamList, Name>;

/** The path of each screen that a `hurdle://` link can open. */
export type LinkPaths = PathConfigMap<RootParamList>;

export const RootStack = createStackNavigator<RootParamList>();

export function useRootNavigation(): StackNavigationProp<RootParamList> {
  return useNavigation();
}
