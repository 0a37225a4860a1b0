import { type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { radius, spacing } from '@/theme/spacing';

import { Divider } from './Divider';

interface ListGroupRowProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's share of a grouped card, so that a virtualized list can draw the card too. */
export function ListGroupRow({ isFirst, isLast, children }: ListGroupRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
