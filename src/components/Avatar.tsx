import { type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useColors } from '@/contexts/ThemeContext';
import { radius } from '@/theme/spacing';

import { Monogram } from './Monogram';

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactElement {
  return (
    <View aria-hidden style={[useStyles().circle, { width: size, height: size }]}>
      <Monogram name={name} containerSize={size} color={useColors().text} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
