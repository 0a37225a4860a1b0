import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type StackNavigationOptions } from '@react-navigation/stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '@/contexts/ServicesContext';
import { useColors } from '@/contexts/ThemeContext';
import { useLboAttemptExpiry } from '@/hooks/useLboAttemptExpiry';
import { useDeviceSettings } from '@/hooks/useSettings';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';

import { linkingConfig } from './linkingConfig';
import { ReminderTapRouter } from './ReminderTapRouter';
import { RootStack } from './routes';
import { accountScreens } from './stacks/accountStack';
import { caseScreens } from './stacks/caseStack';
import { contactScreens } from './stacks/contactStack';
import { csvScreens } from './stacks/csvStack';
import { dealScreens } from './stacks/dealStack';
import { firmScreens } from './stacks/firmStack';
import { flashcardScreens } from './stacks/flashcardStack';
import { lboScreens } from './stacks/lboStack';
import { lessonScreens } from './stacks/lessonStack';
import { meScreens } from './stacks/meStack';
import { overviewScreens } from './stacks/overviewStack';
import { pipelineScreens } from './stacks/pipelineStack';
import { questionScreens } from './stacks/questionStack';
import { TabNavigator } from './TabNavigator';

const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
  // Under Reduce Motion a detached screen gets `display: none`, which resets its scroll position.
  detachPreviousScreen: false,
};

export function RootNavigator(): ReactElement | null {
  const { getInitialUrl, subscribe } = useServices().linking;
  const { background } = useColors();
  const isOnboarded = useDeviceSettings()?.isOnboarded;
  const animation = useReducedMotion() ? 'none' : undefined;
  const [isReady, setIsReady] = useState(false);
  useLboAttemptExpiry();

  const linking = useMemo(
    () => ({ ...linkingConfig, getInitialURL: getInitialUrl, subscribe }),
    [getInitialUrl, subscribe],
  );
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  function handleReady(): void {
    hideSplashScreen();
    setIsReady(true);
  }

  if (isOnboarded === undefined) return null;
  return (
    <NavigationContainer linking={linking} theme={theme} onReady={handleReady}>
      <RootStack.Navigator screenOptions={{ ...SCREEN_OPTIONS, animation }}>
        {isOnboarded ? (
          <>
            <RootStack.Screen name="Tabs" component={TabNavigator} />
            {contactScreens}
            {firmScreens}
            {flashcardScreens}
            {meScreens}
            {accountScreens}
            {caseScreens}
            {csvScreens}
            {dealScreens}
            {lboScreens}
            {lessonScreens}
            {questionScreens}
            {overviewScreens}
            {pipelineScreens}
          </>
        ) : (
          <RootStack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </RootStack.Navigator>
      {isReady && isOnboarded && <ReminderTapRouter />}
    </NavigationContainer>
  );
}
