import { type ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { radius, SCREEN_MARGIN, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { Column } from './Layout';
import { type LabeledAction } from './TextButton';

export interface DialogProps {
  title: string;
  message: string;
  actions: (LabeledAction & { variant?: ButtonVariant })[];
  cancelLabel: string;
  onCancel: () => void;
}

export function Dialog({
  title,
  message,
  actions,
  cancelLabel,
  onCancel,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <View style={styles.backdrop}>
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
      </View>
    </Modal>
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
