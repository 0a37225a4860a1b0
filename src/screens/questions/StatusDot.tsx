import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';
import { type QuestionStatus } from '@/domain/questions/questionStatus';
import { radius } from '@/theme/spacing';

import { RATING_BADGES } from './ratingBadges';

const DOT_SIZE = 10;

/** An outline while unseen, gray once seen, then the rating's color. Adjacent text names the status. */
export function StatusDot({ status: { seen, rating } }: { status: QuestionStatus }): ReactElement {
  const colors = useColors();
  const color = rating ? colors.tones[RATING_BADGES[rating].tone].fill : colors.secondaryText;
  return <View style={[styles.dot, { borderColor: color }, seen && { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill, borderWidth: 1 },
});
