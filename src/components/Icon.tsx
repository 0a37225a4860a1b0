import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactElement } from 'react';

import { type TextColor, useTextColor } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFontAssets = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** A decorative icon. The control or text beside it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'neutral' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={useTextColor(color)} aria-hidden />;
}
