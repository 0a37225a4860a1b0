import { type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { radius, SCREEN_MARGIN, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { useAnnouncement } from './hooks/useAnnouncement';
import { useBackButton } from './hooks/useBackButton';
import { Column } from './Layout';
import { type LabeledAction } from './TextButton';

export interface DialogProps {
  title: string;
  message: string;
  actions: (LabeledAction & { variant?: ButtonVariant })[];
  cancelLabel: string;
  onCancel: () => void;
}

/** Not a `Modal`: on iOS, one that opens while another is closing leaves a layer that blocks touches. */
export function Dialog({
  title,
  message,
  actions,
  cancelLabel,
  onCancel,
}: DialogProps): ReactElement {
  const styles = useStyles();
  useBackButton(true, onCancel);
  useAnnouncement(title);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      entering={FadeIn.duration(150)}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      <ScrollView bounces={false} style={styles.dialog} contentContainerStyle={styles.content}>
        <Column gap="sm">
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText color="secondary">{message}</AppText>
        </Column>
        <Column gap="sm">
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
          <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
        </Column>
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SCREEN_MARGIN,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.xl, padding: spacing.xxl },
}));
