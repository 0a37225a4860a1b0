import { AboutScreen } from '@/screens/me/AboutScreen';
import { PrivacyScreen } from '@/screens/me/PrivacyScreen';
import { TargetSegmentsScreen } from '@/screens/me/TargetSegmentsScreen';
import { TermsScreen } from '@/screens/me/TermsScreen';
import { PaywallScreen } from '@/screens/premium/PaywallScreen';

import { type LinkPaths, RootStack } from '../routes';

export type MeParamList = {
  Paywall: undefined;
  TargetSegments: undefined;
  About: undefined;
  Privacy: undefined;
  Terms: undefined;
};

export const mePaths: LinkPaths = {
  Paywall: 'premium',
  TargetSegments: 'me/segments',
  About: 'about',
  Privacy: 'privacy',
  Terms: 'terms',
};

export const meScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Paywall" component={PaywallScreen} />
    <RootStack.Screen name="TargetSegments" component={TargetSegmentsScreen} />
    <RootStack.Screen name="About" component={AboutScreen} />
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
    <RootStack.Screen name="Terms" component={TermsScreen} />
  </RootStack.Group>
);
