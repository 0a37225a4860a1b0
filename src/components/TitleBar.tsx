import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/spacing';

import { AppText } from './AppText';
import { Row } from './Layout';

interface TitleBarProps {
  title?: string;
  leading: ReactNode;
  trailing?: ReactNode;
}

/** The bar of a detail screen: a centered title between two buttons. */
export function TitleBar({ title, leading, trailing }: TitleBarProps): ReactElement {
  return (
    <Row gap="sm">
      <View style={styles.side}>{leading}</View>
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            variant="rowTitle"
            align="center"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.side}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  side: { minWidth: MIN_TOUCH_SIZE },
  title: { flex: 1 },
});
