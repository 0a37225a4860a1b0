import { LboAttemptScreen } from '@/screens/lbo/LboAttemptScreen';
import { PaperLboListScreen } from '@/screens/lbo/PaperLboListScreen';
import { PaperLboScreen } from '@/screens/lbo/PaperLboScreen';

import { type LinkPaths, RootStack } from '../routes';

export type LboParamList = {
  PaperLbos: undefined;
  /** `numbers` selects what Start runs, and defaults to `original`. */
  PaperLbo: { lboId: string; numbers?: 'original' | 'new' };
  LboAttempt: { attemptId: string };
};

export const lboPaths: LinkPaths = {
  PaperLbos: 'paper-lbos',
  PaperLbo: 'paper-lbos/:lboId',
  LboAttempt: 'lbo-attempts/:attemptId',
};

export const lboScreens = (
  <RootStack.Group>
    <RootStack.Screen name="PaperLbos" component={PaperLboListScreen} />
    <RootStack.Screen name="PaperLbo" component={PaperLboScreen} />
    <RootStack.Screen name="LboAttempt" component={LboAttemptScreen} />
  </RootStack.Group>
);
