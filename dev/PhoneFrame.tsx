import { type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';

/** Centers the app at phone width in a wide window. */
export function PhoneFrame({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <View style={styles.phone}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.divider },
  phone: {
    flex: 1,
    width: '100%',
    maxWidth: 440,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
}));
