import { BriefScreen } from '@/screens/brief/BriefScreen';
import { ReadinessScreen } from '@/screens/readiness/ReadinessScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';

import { type LinkPaths, RootStack } from '../routes';

/** The screens that draw on several areas at once. */
export type OverviewParamList = {
  Brief: { entryId: string };
  Readiness: undefined;
  Search: undefined;
};

export const overviewPaths: LinkPaths = {
  Brief: 'pipeline/:entryId/brief',
  Readiness: 'readiness',
  Search: 'search',
};

export const overviewScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Brief" component={BriefScreen} />
    <RootStack.Screen name="Readiness" component={ReadinessScreen} />
    <RootStack.Screen name="Search" component={SearchScreen} />
  </RootStack.Group>
);
