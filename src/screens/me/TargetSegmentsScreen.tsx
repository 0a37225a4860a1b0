import { type ReactElement } from 'react';

import { ScrollScreen } from '@/components/ScrollScreen';
import { usePreferences, useUpdatePreferences } from '@/hooks/useSettings';

import { ScreenHeader } from '../common/ScreenHeader';
import { SegmentPicker } from '../common/SegmentPicker';

export function TargetSegmentsScreen(): ReactElement | null {
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  if (!preferences) return null;

  return (
    <ScrollScreen header={<ScreenHeader title="Target segments" />}>
      <SegmentPicker
        value={preferences.targetCategories}
        onChange={(targetCategories) => updatePreferences({ targetCategories })}
      />
    </ScrollScreen>
  );
}
