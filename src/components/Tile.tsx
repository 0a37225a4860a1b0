import { type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { type Tone } from '@/theme/colors';

import { AppText } from './AppText';
import { Card } from './Card';
import { type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';
import { type PressHandler } from './Touchable';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface TileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  caption: string;
  onPress: PressHandler;
}

/** Half of a wrapping row, or all of it at large text sizes. */
export function Tile({ icon, tone, title, caption, onPress }: TileProps): ReactElement {
  const flexBasis = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '40%';
  return (
    <Card action={{ label: `${title}, ${caption}`, onPress }} style={{ flexGrow: 1, flexBasis }}>
      <IconCircle icon={icon} tone={tone} size={36} />
      <Column>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
      </Column>
    </Card>
  );
}
