import { type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { radius, spacing } from '@/theme/spacing';

/** Card-shaped placeholders for rows that are loading from the network. */
export function Skeleton({ label, rowCount }: { label: string; rowCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.md },
  row: { height: 66, borderRadius: radius.card, backgroundColor: colors.divider },
}));
