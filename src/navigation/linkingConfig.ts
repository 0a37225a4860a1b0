import { type LinkingOptions } from '@react-navigation/native';

import { type RootParamList } from './routes';
import { contactPaths } from './stacks/contactStack';
import { firmPaths } from './stacks/firmStack';
import { flashcardPaths } from './stacks/flashcardStack';
import { mePaths } from './stacks/meStack';
import { pipelinePaths } from './stacks/pipelineStack';

export const linkingConfig: LinkingOptions<RootParamList> = {
  prefixes: ['hurdle://'],
  config: {
    // A screen that a link opens has the tabs beneath it, so its back button always works.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Learn: 'learn',
          Practice: 'practice',
          Firms: 'firms',
          Pipeline: 'pipeline',
          Me: 'me',
        },
      },
      ...contactPaths,
      ...firmPaths,
      ...flashcardPaths,
      ...mePaths,
      ...pipelinePaths,
    },
  },
};
