import { type LinkingOptions } from '@react-navigation/native';

import { type RootParamList } from './routes';
import { accountPaths } from './stacks/accountStack';
import { casePaths } from './stacks/caseStack';
import { contactPaths } from './stacks/contactStack';
import { csvPaths } from './stacks/csvStack';
import { dealPaths } from './stacks/dealStack';
import { firmPaths } from './stacks/firmStack';
import { flashcardPaths } from './stacks/flashcardStack';
import { lboPaths } from './stacks/lboStack';
import { lessonPaths } from './stacks/lessonStack';
import { mePaths } from './stacks/meStack';
import { overviewPaths } from './stacks/overviewStack';
import { pipelinePaths } from './stacks/pipelineStack';
import { questionPaths } from './stacks/questionStack';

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
      ...accountPaths,
      ...casePaths,
      ...csvPaths,
      ...dealPaths,
      ...lboPaths,
      ...lessonPaths,
      ...questionPaths,
      ...overviewPaths,
      ...pipelinePaths,
    },
  },
};
