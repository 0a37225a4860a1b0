import { type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { type LabeledAction, TextButton } from './TextButton';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** `label` is the small uppercase heading of grouped settings. */
  variant?: 'section' | 'label';
  action?: LabeledAction;
}

export function Section({
  title,
  variant = 'section',
  action,
  children,
}: SectionProps): ReactElement {
  return (
    <Column gap="md" style={styles.section}>
      <Row>
        <AppText
          variant={variant}
          color={variant === 'label' ? 'secondary' : 'neutral'}
          role="heading"
          isFlexible
        >
          {title}
        </AppText>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} />
          </View>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
  action: { marginVertical: -spacing.md },
});
