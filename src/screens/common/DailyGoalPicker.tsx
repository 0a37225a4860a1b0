import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChoiceCard } from '@/components/ChoiceCard';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { MAX_DAILY_GOAL, MIN_DAILY_GOAL } from '@/domain/settings/preferences';

const GOAL_STEP = 5;

const GOAL_PRESETS = [
  { goal: 10, subtitle: 'For weeks on a live deal' },
  { goal: 20, subtitle: 'A steady pace that fits a commute' },
  { goal: 40, subtitle: 'When interviews are close' },
];

interface DailyGoalPickerProps {
  value: number;
  onChange: (goal: number) => void;
}

export function DailyGoalPicker({ value, onChange }: DailyGoalPickerProps): ReactElement {
  return (
    <Column gap="md">
      <Card>
        <Row>
          <IconButton
            icon="remove"
            label="Fewer cards"
            isDisabled={value <= MIN_DAILY_GOAL}
            onPress={() => onChange(value - GOAL_STEP)}
          />
          <Column accessible aria-live="polite" align="center" isFlexible>
            <AppText variant="display">{value}</AppText>
            <AppText variant="caption" color="secondary">
              cards a day
            </AppText>
          </Column>
          <IconButton
            icon="add"
            label="More cards"
            isDisabled={value >= MAX_DAILY_GOAL}
            onPress={() => onChange(value + GOAL_STEP)}
          />
        </Row>
      </Card>
      {GOAL_PRESETS.map(({ goal, subtitle }) => (
        <ChoiceCard
          key={goal}
          role="radio"
          title={`${goal} cards`}
          subtitle={subtitle}
          isSelected={goal === value}
          onPress={() => onChange(goal)}
        />
      ))}
    </Column>
  );
}
