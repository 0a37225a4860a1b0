import { type ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { PickerSheet } from '@/components/PickerSheet';
import { useSheet } from '@/contexts/SheetContext';
import { FIRM_CATEGORY_LABELS } from '@/domain/firms/firm';
import { usePreferences, useUpdatePreferences } from '@/hooks/useSettings';
import { useRootNavigation } from '@/navigation/routes';

import { DailyGoalPicker } from '../common/DailyGoalPicker';
import { PremiumRow } from '../premium/PremiumRow';

export function StudySettings(): ReactElement | null {
  const navigation = useRootNavigation();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { showSheet } = useSheet();
  if (!preferences) return null;

  async function editDailyGoal(currentGoal: number): Promise<void> {
    const dailyGoal = await showSheet<number>({
      title: 'Daily goal',
      renderContent: (onSelect) => (
        <PickerSheet
          initialValue={currentGoal}
          renderPicker={(value, onChange) => <DailyGoalPicker value={value} onChange={onChange} />}
          onConfirm={onSelect}
        />
      ),
    });
    if (dailyGoal !== null) await updatePreferences({ dailyGoal });
  }

  return (
    <ListGroup>
      <PremiumRow />
      <ListItem
        icon="flag-outline"
        title="Daily goal"
        value={`${preferences.dailyGoal} cards`}
        onPress={() => editDailyGoal(preferences.dailyGoal)}
      />
      <ListItem
        icon="locate-outline"
        title="Target segments"
        subtitle={
          preferences.targetCategories
            .map((category) => FIRM_CATEGORY_LABELS[category])
            .join(', ') || 'None chosen'
        }
        onPress={() => navigation.navigate('TargetSegments')}
      />
    </ListGroup>
  );
}
