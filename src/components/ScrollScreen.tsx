import { type ReactElement, type Ref, useState } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { SCREEN_MARGIN, spacing } from '@/theme/spacing';

import { useBottomClearance } from './hooks/useBottomClearance';
import { Screen, type ScreenLayoutProps } from './Screen';

interface ScrollScreenProps extends ScreenLayoutProps, Pick<ScrollViewProps, 'onScroll'> {
  /** The space between children. Forms use `xl`. */
  gap?: keyof typeof spacing;
  bottomPadding?: number;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen whose content scrolls, and keeps the focused field above the keyboard and the footer. */
export function ScrollScreen({
  header,
  footer,
  gap = 'md',
  bottomPadding,
  ...scrollViewProps
}: ScrollScreenProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomClearance = useBottomClearance();
  const paddingBottom = bottomPadding ?? (footer ? spacing.lg : bottomClearance + spacing.sm);

  return (
    <Screen
      header={header}
      footer={footer}
      onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { gap: spacing[gap], paddingBottom }]}
        {...scrollViewProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
});
