import { type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DataTable } from '@/components/DataTable';
import { Column } from '@/components/Layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { type ValueBridgeBar } from '@/domain/lbo/solution/buildValueBridgeBars';
import { spacing } from '@/theme/spacing';
import { fonts, typography } from '@/theme/typography';

const PLOT_HEIGHT = 132;
const MIN_BAR_HEIGHT = 2;
const MAX_CHART_FONT_SCALE = 1.2;
const LABEL_CHARACTER_WIDTH = 7.2;
const MAX_LABEL_WIDTH = 50;

interface ValueBridgeChartProps {
  bars: readonly ValueBridgeBar[];
}

/** Estimates the width of the longest word of `label`, so that a narrow column never splits it. */
function getMinColumnWidth(label: string): number {
  const wordLength = Math.max(...label.split(' ').map((word) => word.length));
  return Math.min(wordLength * LABEL_CHARACTER_WIDTH, MAX_LABEL_WIDTH);
}

function Waterfall({ bars }: ValueBridgeChartProps): ReactElement {
  const styles = useStyles();
  const amounts = bars.flatMap(({ start, end }) => [start, end]);
  const minAmount = Math.min(...amounts);
  const scale = PLOT_HEIGHT / (Math.max(...amounts) - minAmount);

  return (
    <View style={styles.chart}>
      {bars.map(({ label, kind, start, end, valueText }) => (
        <Column key={label} gap="sm" isFlexible style={{ minWidth: getMinColumnWidth(label) }}>
          <Column gap="xs" style={styles.plot}>
            <AppText variant="badge" align="center" allowFontScaling={false} style={styles.value}>
              {valueText}
            </AppText>
            <View
              style={[
                styles.bar,
                styles[kind],
                {
                  height: Math.max(Math.abs(end - start) * scale, MIN_BAR_HEIGHT),
                  marginBottom: (Math.min(start, end) - minAmount) * scale,
                },
              ]}
            />
          </Column>
          <AppText
            variant="tab"
            color="secondary"
            align="center"
            allowFontScaling={false}
            style={styles.label}
          >
            {label}
          </AppText>
        </Column>
      ))}
    </View>
  );
}

/** A titled card with the waterfall from entry to exit equity, or a table at large text sizes. */
export function ValueBridgeChart({ bars }: ValueBridgeChartProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const description = bars.map(({ label, valueText }) => `${label} ${valueText}`).join(', ');

  return (
    <Card title="Where the return came from ($M)">
      <View accessible role="img" aria-label={description}>
        {fontScale > MAX_CHART_FONT_SCALE ? (
          <DataTable
            rows={bars.map(({ label, kind, valueText }) => ({
              cells: [label, valueText],
              isEmphasized: kind === 'total',
            }))}
          />
        ) : (
          <Waterfall bars={bars} />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  plot: {
    height: PLOT_HEIGHT + MIN_BAR_HEIGHT + spacing.xs + typography.badge.lineHeight,
    justifyContent: 'flex-end',
  },
  value: { marginHorizontal: -spacing.sm },
  label: { fontFamily: fonts.regular },
  bar: { marginHorizontal: spacing.xs, borderRadius: spacing.xs },
  total: { backgroundColor: colors.tones.neutral.fill },
  increase: { backgroundColor: colors.tones.success.fill },
  decrease: { backgroundColor: colors.tones.danger.fill },
  unchanged: { backgroundColor: colors.secondaryText },
}));
