import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Section } from '@/components/Section';
import { toggleItem } from '@/domain/collections/collections';
import {
  QUESTION_CATEGORY_LABELS,
  type QuestionCategory,
  type Track,
  TRACK_CATEGORIES,
  TRACK_LABELS,
} from '@/domain/questions/question';
import { spacing } from '@/theme/spacing';

interface CategoryPickerProps {
  track: Track;
  /** The selected categories of every track. */
  value: readonly QuestionCategory[];
  onChange: (categories: QuestionCategory[]) => void;
}

export function CategoryPicker({ track, value, onChange }: CategoryPickerProps): ReactElement {
  const categories: readonly QuestionCategory[] = TRACK_CATEGORIES[track];
  const otherTrackSelection = value.filter((category) => !categories.includes(category));
  const action = categories.every((category) => value.includes(category))
    ? { label: 'Clear', onPress: () => onChange(otherTrackSelection) }
    : { label: 'Select all', onPress: () => onChange([...otherTrackSelection, ...categories]) };

  return (
    <Section title={TRACK_LABELS[track]} action={action}>
      <View style={styles.chips}>
        {categories.map((category) => (
          <Chip
            key={category}
            role="checkbox"
            label={QUESTION_CATEGORY_LABELS[category]}
            icon={value.includes(category) ? 'checkmark' : 'add'}
            isSelected={value.includes(category)}
            onPress={() => onChange(toggleItem(value, category))}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
