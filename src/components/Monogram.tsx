import { type ReactElement } from 'react';
import { Text } from 'react-native';

import { getMonogram } from '@/domain/text/getMonogram';
import { fonts } from '@/theme/typography';

interface MonogramProps {
  name: string;
  containerSize: number;
  color: string;
}

export function Monogram({ name, containerSize, color }: MonogramProps): ReactElement {
  const letters = getMonogram(name);
  const fontSize = containerSize * (letters.length > 2 ? 0.31 : 0.38);
  return (
    <Text allowFontScaling={false} style={{ fontFamily: fonts.display, fontSize, color }}>
      {letters}
    </Text>
  );
}
