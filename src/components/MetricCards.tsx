import { type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { typography } from '@/theme/typography';

import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Column, Row } from './Layout';

const MIN_CARD_WIDTH = 130;
/** The most characters of the display face that fit in `MIN_CARD_WIDTH`. */
const MAX_DISPLAY_LENGTH = 5;

export interface Metric {
  label: string;
  value: string;
  badge: BadgeProps;
  /** Replaces the card's text for a screen reader. */
  description?: string;
}

/** Headline figures side by side, such as IRR and MOIC, each in a card with a badge below it. */
export function MetricCards({ metrics }: { metrics: readonly Metric[] }): ReactElement {
  const flexBasis = MIN_CARD_WIDTH * Math.max(useWindowDimensions().fontScale, 1);
  const isCompact =
    metrics.length > 1 && metrics.some(({ value }) => value.length > MAX_DISPLAY_LENGTH);
  return (
    <Row align="stretch" isWrapping>
      {metrics.map(({ label, value, badge, description }) => (
        <Card key={label} style={[styles.card, { flexBasis }]}>
          <Column accessible aria-label={description} gap="xs" align="flex-start">
            <AppText variant="label" color="secondary">
              {label}
            </AppText>
            <AppText variant={isCompact ? 'title' : 'display'} style={styles.value}>
              {value}
            </AppText>
            <Badge {...badge} />
          </Column>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingRight: 0 },
  value: { lineHeight: typography.display.lineHeight },
});
