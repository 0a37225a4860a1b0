import { type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconCircle } from '@/components/IconCircle';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { radius } from '@/theme/spacing';

const SIZE = 40;

interface OrderMarkerProps {
  order: number;
  isComplete: boolean;
}

/** The number of a module or a lesson, which becomes a check mark on completion. */
export function OrderMarker({ order, isComplete }: OrderMarkerProps): ReactElement {
  const styles = useStyles();
  if (isComplete) return <IconCircle icon="checkmark" tone="success" size={SIZE} />;
  return (
    <View style={styles.circle}>
      <AppText variant="rowTitle" maxFontSizeMultiplier={1.4}>
        {order}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
