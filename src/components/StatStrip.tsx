import { type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Card } from './Card';
import { type PressHandler, Touchable } from './Touchable';

interface Stat {
  label: string;
  value: string | number;
  onPress?: PressHandler;
}

/** Two or three figures side by side in one card. */
export function StatStrip({ stats }: { stats: Stat[] }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.strip}>
      {stats.map(({ label, value, onPress }, index) => {
        const cellStyle = [styles.cell, index > 0 && styles.dividedCell];
        const content = (
          <>
            <AppText variant="section" align="center" maxFontSizeMultiplier={1.5}>
              {value}
            </AppText>
            <AppText variant="caption" color="secondary" align="center" maxFontSizeMultiplier={1.5}>
              {label}
            </AppText>
          </>
        );
        return onPress ? (
          <Touchable key={label} label={`${label}, ${value}`} onPress={onPress} style={cellStyle}>
            {content}
          </Touchable>
        ) : (
          <View key={label} accessible style={cellStyle}>
            {content}
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: spacing.md },
  cell: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  dividedCell: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
