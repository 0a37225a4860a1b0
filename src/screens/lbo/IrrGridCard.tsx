import { type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { type IrrGrid } from '@/domain/lbo/solution/buildIrrGrid';
import { spacing } from '@/theme/spacing';

const MAX_FONT_SCALE = 1.2;

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <View aria-hidden style={useStyles().cell}>
      <AppText variant="small" color="secondary" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {text}
      </AppText>
    </View>
  );
}

/** Draws each leverage as a column, because three columns fit a small phone and five do not. */
export function IrrGridCard({
  grid: { exitMultipleLabels, rows },
}: {
  grid: IrrGrid;
}): ReactElement {
  const styles = useStyles();
  return (
    <Card title="IRR by exit multiple and debt">
      <Row gap="xs">
        <Column gap="xs" style={styles.exitAxis}>
          {['Exit', ...exitMultipleLabels].map((label) => (
            <AxisLabel key={label} text={label} />
          ))}
        </Column>
        {rows.map(({ leverageLabel, cells }) => (
          <Column key={leverageLabel} gap="xs" isFlexible>
            <AxisLabel text={leverageLabel} />
            {cells.map(({ text, isBaseCase }, index) => (
              <View
                key={index}
                accessible
                aria-label={`${leverageLabel} debt, ${exitMultipleLabels[index]} exit, ${text}${isBaseCase ? ', this deal' : ''}`}
                style={[styles.cell, isBaseCase ? styles.baseCase : styles.otherCase]}
              >
                <AppText
                  variant={isBaseCase ? 'smallStrong' : 'small'}
                  color={isBaseCase ? 'inverse' : 'neutral'}
                  isTabular
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {text}
                </AppText>
              </View>
            ))}
          </Column>
        ))}
      </Row>
      <AppText variant="caption" color="secondary">
        Columns are debt to EBITDA at closing. This deal is highlighted.
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { alignItems: 'center', paddingVertical: spacing.sm, borderRadius: spacing.sm },
  exitAxis: { marginRight: spacing.xs },
  baseCase: { backgroundColor: colors.text },
  otherCase: { backgroundColor: colors.tones.neutral.tint },
}));
