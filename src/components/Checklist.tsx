import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChecklistProps {
  title: string;
  items: readonly string[];
  checkedIndexes: readonly number[];
  onToggle: (index: number) => unknown;
}

/** A card of items that the candidate ticks, with a count. */
export function Checklist({
  title,
  items,
  checkedIndexes,
  onToggle,
}: ChecklistProps): ReactElement {
  const checkedCount = items.filter((_, index) => checkedIndexes.includes(index)).length;
  return (
    <Card title={title} caption={`${checkedCount} of ${items.length}`}>
      <View style={styles.list}>
        {items.map((item, index) => {
          const isChecked = checkedIndexes.includes(index);
          return (
            <Touchable
              key={item}
              role="checkbox"
              label={item}
              aria-checked={isChecked}
              onPress={() => onToggle(index)}
              style={styles.row}
            >
              <Icon
                name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                size={22}
                color={isChecked ? 'success' : 'secondary'}
              />
              <AppText variant="small" isFlexible>
                {item}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -spacing.sm },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
