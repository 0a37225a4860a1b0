import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';
import { type Tone } from '@/theme/colors';
import { radius } from '@/theme/spacing';

import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'neutral', size = 40 }: IconCircleProps): ReactElement {
  const backgroundColor = useColors().tones[tone].tint;
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
