import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useTabBarClearance } from '@/components/hooks/useBottomClearance';
import { type ScreenLayoutProps } from '@/components/Screen';
import { ScrollScreen } from '@/components/ScrollScreen';

/** A tab's scrolling screen. It clears the tab bar and returns to the top when its tab is pressed. */
export function TabScrollScreen(props: ScreenLayoutProps): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollRef);
  return <ScrollScreen ref={scrollRef} bottomPadding={useTabBarClearance()} {...props} />;
}
