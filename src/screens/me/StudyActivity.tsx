import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Card } from '@/components/Card';
import { useToday } from '@/contexts/ClockContext';
import { useColors } from '@/contexts/ThemeContext';
import { sumBy } from '@/domain/collections/collections';
import { buildActivityWeeks } from '@/domain/flashcards/buildActivityWeeks';
import { formatCount } from '@/domain/text/formatCount';
import { type FlashcardStatus } from '@/hooks/useFlashcards';

import { StartStreakRow } from '../common/StartStreakRow';

const WEEK_COUNT = 22;
const CELL_SIZE = 11;
const CELL_PITCH = 14;
const WIDTH = (WEEK_COUNT - 1) * CELL_PITCH + CELL_SIZE;
const HEIGHT = 6 * CELL_PITCH + CELL_SIZE;
const MIN_OPACITY = 0.3;

/** A heatmap of card reviews, a column per week. A day that met the goal is solid. */
export function StudyActivity({
  reviewCounts,
  dailyGoal,
}: Pick<FlashcardStatus, 'reviewCounts' | 'dailyGoal'>): ReactElement {
  const colors = useColors();
  const weeks = buildActivityWeeks(reviewCounts, useToday(), WEEK_COUNT);
  const activeDayCounts = weeks.flat().filter((count) => count > 0);

  if (activeDayCounts.length === 0) return <StartStreakRow />;

  return (
    <Card
      title="Study activity"
      caption={formatCount(
        sumBy(activeDayCounts, (count) => count),
        'card',
      )}
    >
      <View
        accessible
        role="img"
        aria-label={`Studied on ${formatCount(activeDayCounts.length, 'day')} in ${WEEK_COUNT} weeks`}
        style={styles.chart}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {weeks.flatMap((counts, weekIndex) =>
            counts.map((count, dayIndex) => (
              <Rect
                key={`${weekIndex}-${dayIndex}`}
                x={weekIndex * CELL_PITCH}
                y={dayIndex * CELL_PITCH}
                width={CELL_SIZE}
                height={CELL_SIZE}
                rx={3}
                fill={count > 0 ? colors.tones.success.fill : colors.divider}
                opacity={
                  count > 0 ? MIN_OPACITY + (1 - MIN_OPACITY) * Math.min(count / dailyGoal, 1) : 1
                }
              />
            )),
          )}
        </Svg>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { aspectRatio: WIDTH / HEIGHT },
});
