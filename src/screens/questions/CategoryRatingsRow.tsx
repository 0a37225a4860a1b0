import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Layout';
import { ListItem } from '@/components/ListItem';
import { useColors } from '@/contexts/ThemeContext';
import { type RatingCounts } from '@/domain/questions/mockInterview';
import { QUESTION_CATEGORY_LABELS, type QuestionCategory } from '@/domain/questions/question';
import { RATINGS } from '@/domain/questions/questionProgress';
import { joinDetails } from '@/domain/text/joinDetails';
import { radius, spacing } from '@/theme/spacing';

import { RATING_BADGES } from './ratingBadges';

interface CategoryRatingsRowProps {
  category: QuestionCategory;
  ratingCounts: RatingCounts;
}

/** A category's ratings as text and as a stacked bar, strongest first. */
export function CategoryRatingsRow({
  category,
  ratingCounts,
}: CategoryRatingsRowProps): ReactElement {
  const { tones } = useColors();
  const segments = RATINGS.map((rating) => ({
    ...RATING_BADGES[rating],
    count: ratingCounts[rating],
  }))
    .filter(({ count }) => count > 0)
    .reverse();

  return (
    <ListItem
      title={QUESTION_CATEGORY_LABELS[category]}
      subtitle={joinDetails(...segments.map(({ count, label }) => `${count} ${label}`))}
    >
      <Row gap="xs">
        {segments.map(({ tone, count }) => (
          <View
            key={tone}
            style={[styles.segment, { flex: count, backgroundColor: tones[tone].fill }]}
          />
        ))}
      </Row>
    </ListItem>
  );
}

const styles = StyleSheet.create({
  segment: { height: spacing.xs, borderRadius: radius.pill },
});
