import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';
import { type Tone } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 2;

export interface Bar {
  value: number;
  valueText: string;
  label: string;
  tone: Tone;
  /** Repeats the meaning of `tone` without color. */
  icon?: IconName;
}

/** `description` states the same figures in words, for a screen reader. */
export function BarChart({
  bars,
  description,
}: {
  bars: readonly Bar[];
  description: string;
}): ReactElement {
  const colors = useColors();
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));

  return (
    <Row accessible role="img" aria-label={description} gap="xs" align="flex-end">
      {bars.map(({ value, valueText, label, tone, icon }, index) => (
        <Column key={index} gap="xs" align="center" isFlexible>
          <AppText variant="badge" align="center" allowFontScaling={false} style={styles.text}>
            {valueText}
          </AppText>
          <View
            style={[
              styles.bar,
              {
                height: Math.max((value / maxValue) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT),
                backgroundColor: value > 0 ? colors.tones[tone].fill : colors.border,
              },
            ]}
          />
          {icon && <Icon name={icon} size={16} color={tone} />}
          <AppText
            variant="tab"
            color="secondary"
            align="center"
            allowFontScaling={false}
            style={styles.text}
          >
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { width: '80%', maxWidth: 40, borderRadius: spacing.xs },
  text: { alignSelf: 'stretch', marginHorizontal: -spacing.sm },
});
