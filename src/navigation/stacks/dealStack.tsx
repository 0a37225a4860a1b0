import { DealLboScreen } from '@/screens/deals/DealLboScreen';
import { DealListScreen } from '@/screens/deals/DealListScreen';
import { DealQuizScreen } from '@/screens/deals/DealQuizScreen';
import { DealScreen } from '@/screens/deals/DealScreen';
import { EditDealScreen } from '@/screens/deals/EditDealScreen';
import { NewDealScreen } from '@/screens/deals/NewDealScreen';

import { type LinkPaths, RootStack } from '../routes';

export type DealParamList = {
  Deals: undefined;
  Deal: { dealId: string };
  NewDeal: undefined;
  EditDeal: { dealId: string };
  DealQuiz: { dealId: string };
  DealLbo: { dealId: string };
};

export const dealPaths: LinkPaths = {
  Deals: 'deals',
  Deal: 'deals/:dealId',
  NewDeal: 'deals/new',
  EditDeal: 'deals/:dealId/edit',
  DealQuiz: 'deals/:dealId/quiz',
  DealLbo: 'deals/:dealId/lbo',
};

export const dealScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Deals" component={DealListScreen} />
    <RootStack.Screen name="Deal" component={DealScreen} />
    <RootStack.Screen name="NewDeal" component={NewDealScreen} />
    <RootStack.Screen
      name="EditDeal"
      component={EditDealScreen}
      getId={({ params }) => params.dealId}
    />
    <RootStack.Screen name="DealQuiz" component={DealQuizScreen} />
    <RootStack.Screen name="DealLbo" component={DealLboScreen} />
  </RootStack.Group>
);
