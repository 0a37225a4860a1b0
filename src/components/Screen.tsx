import { type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { SCREEN_MARGIN, spacing } from '@/theme/spacing';

import { useBottomClearance } from './hooks/useBottomClearance';

export interface ScreenLayoutProps extends PropsWithChildren {
  /** Fixed above the content, with the screen's margins. */
  header?: ReactNode;
  /** Fixed below the content, and above the keyboard while that is open. */
  footer?: ReactNode;
}

/** The frame of every screen. The content has no margins, so a list can fill it. */
export function Screen({
  header,
  footer,
  onFooterLayout,
  children,
}: ScreenLayoutProps & { onFooterLayout?: ViewProps['onLayout'] }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  // At large text sizes a footer could fill the screen, so it scrolls beyond this height.
  const maxFooterHeight = useWindowDimensions().height / 2;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top + spacing.md, paddingLeft: left, paddingRight: right },
      ]}
    >
      {Boolean(header) && <View style={styles.header}>{header}</View>}
      <View style={styles.content}>{children}</View>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: bottomClearance - spacing.md }}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="always"
            scrollsToTop={false}
            onLayout={onFooterLayout}
            style={{ flexGrow: 0, maxHeight: maxFooterHeight }}
            contentContainerStyle={[styles.footer, { paddingBottom: bottomClearance }]}
          >
            {footer}
          </ScrollView>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
  content: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
}));
