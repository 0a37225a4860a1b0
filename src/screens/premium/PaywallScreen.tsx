import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { usePremium } from '@/contexts/PremiumContext';
import { type ScreenProps } from '@/navigation/routes';

import { Paywall } from './Paywall';

/** The Paywall as a route of its own, which closes once Premium is active. */
export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { isPremium } = usePremium();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isPremium && isFocused) navigation.goBack();
  }, [isPremium, isFocused, navigation]);

  return <Paywall />;
}
