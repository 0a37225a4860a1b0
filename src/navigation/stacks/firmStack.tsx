import { FirmScreen } from '@/screens/firms/FirmScreen';
import { HeadhunterScreen } from '@/screens/firms/HeadhunterScreen';

import { type LinkPaths, RootStack } from '../routes';

export type FirmParamList = {
  Firm: { firmId: string };
  Headhunter: { headhunterId: string };
};

export const firmPaths: LinkPaths = {
  Firm: 'firms/:firmId',
  Headhunter: 'headhunters/:headhunterId',
};

export const firmScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Firm" component={FirmScreen} />
    <RootStack.Screen name="Headhunter" component={HeadhunterScreen} />
  </RootStack.Group>
);
