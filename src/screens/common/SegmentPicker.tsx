import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ChoiceCard } from '@/components/ChoiceCard';
import { Column } from '@/components/Layout';
import { toggleItem } from '@/domain/collections/collections';
import { FIRM_CATEGORIES, FIRM_CATEGORY_LABELS, type FirmCategory } from '@/domain/firms/firm';

const CATEGORY_DESCRIPTIONS: Record<FirmCategory, string> = {
  megafund: 'The largest global buyout funds',
  largeCap: 'Multi-billion-dollar buyouts',
  middleMarket: 'Lean teams, broader role',
  growth: 'Minority stakes, more sourcing',
  credit: 'Direct lending, special situations',
  infrastructure: 'Long-lived real assets',
  secondaries: 'Fund stakes and GP-led deals',
};

interface SegmentPickerProps {
  value: FirmCategory[];
  onChange: (categories: FirmCategory[]) => unknown;
}

export function SegmentPicker({ value, onChange }: SegmentPickerProps): ReactElement {
  return (
    <Column gap="md">
      <AppText variant="small" color="secondary">
        Pick any. These firms come first in your directory.
      </AppText>
      {FIRM_CATEGORIES.map((category) => (
        <ChoiceCard
          key={category}
          role="checkbox"
          title={FIRM_CATEGORY_LABELS[category]}
          subtitle={CATEGORY_DESCRIPTIONS[category]}
          isSelected={value.includes(category)}
          onPress={() => onChange(toggleItem(value, category))}
        />
      ))}
    </Column>
  );
}
