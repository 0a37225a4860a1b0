import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { MIN_TOUCH_SIZE, radius, SCREEN_MARGIN, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { useBackButton } from './hooks/useBackButton';
import { useBottomClearance } from './hooks/useBottomClearance';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** The sheet mounts open. Setting this to false starts its closing animation. */
  isOpen: boolean;
  /** Called for the close button and Android's back button. */
  onRequestClose: () => void;
  /** Called once the sheet is off screen, also after a drag or a tap on the backdrop. */
  onClosed: () => void;
}

function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Dismiss"
      style={[style, useStyles().backdrop]}
    />
  );
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

export function Sheet({
  title,
  subtitle,
  isOpen,
  onRequestClose,
  onClosed,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const maxHeight = useWindowDimensions().height - useSafeAreaInsets().top - MIN_TOUCH_SIZE;
  const paddingBottom = useBottomClearance();

  useBackButton(isOpen, onRequestClose);
  useEffect(() => {
    if (!isOpen) sheetRef.current?.close();
  }, [isOpen]);

  return (
    <View aria-hidden={!isOpen} style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        maxDynamicContentSize={maxHeight}
        backdropComponent={SheetBackdrop}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        onClose={onClosed}
        style={styles.sheet}
      >
        <BottomSheetScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
          <Row align="flex-start">
            <Column isFlexible>
              <AppText variant="title" role="heading">
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="caption" color="secondary">
                  {subtitle}
                </AppText>
              )}
            </Column>
            <View style={styles.closeButton}>
              <IconButton variant="plain" icon="close" label="Close" onPress={onRequestClose} />
            </View>
          </Row>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.sm },
  closeButton: { margin: -spacing.sm },
}));
