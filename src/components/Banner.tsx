import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';
import { type Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { useAnnouncement } from './hooks/useAnnouncement';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { type LabeledAction, TextButton } from './TextButton';

export interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: LabeledAction;
  secondaryAction?: LabeledAction;
  /** Has a screen reader speak the banner when it appears. For the outcome of an action. */
  isAnnounced?: boolean;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  action,
  secondaryAction,
  isAnnounced = tone === 'danger',
}: BannerProps): ReactElement {
  useAnnouncement(isAnnounced ? `${title}. ${message ?? ''}` : undefined);
  const backgroundColor = useColors().tones[tone].tint;
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} color={tone} />
      <Column isFlexible style={styles.text}>
        <AppText variant="smallStrong" color={tone}>
          {title}
        </AppText>
        {message !== undefined && <AppText variant="caption">{message}</AppText>}
      </Column>
      {action && (
        <Row>
          {secondaryAction && <TextButton {...secondaryAction} color={tone} />}
          <TextButton {...action} color={tone} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
  },
  // The actions wrap below the text rather than squeezing it.
  text: { minWidth: 128, paddingVertical: spacing.md },
});
