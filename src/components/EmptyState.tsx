import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Button } from './Button';
import { type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';
import { type LabeledAction } from './TextButton';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  action?: LabeledAction;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={64} />
      <Column gap="xs">
        {title !== undefined && (
          <AppText variant="title" align="center" role="heading">
            {title}
          </AppText>
        )}
        <AppText color="secondary" align="center">
          {message}
        </AppText>
      </Column>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: 32,
  },
  action: { minWidth: 200 },
});
