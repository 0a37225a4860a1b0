import { type ReactElement, useState } from 'react';

import { LargeTitleBar } from '@/components/LargeTitleBar';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useContent } from '@/contexts/ContentContext';
import { usePreferences } from '@/hooks/useSettings';

import { FirmDirectory } from './FirmDirectory';
import { HeadhunterDirectory } from './HeadhunterDirectory';

const DIRECTORY_OPTIONS = [
  { value: 'firms', label: 'Firms' },
  { value: 'headhunters', label: 'Headhunters' },
] as const;

export function DirectoryScreen(): ReactElement {
  const [directory, setDirectory] = useState<'firms' | 'headhunters'>('firms');
  const firmCount = useContent('firms').length;
  const hasTargets = Boolean(usePreferences()?.targetCategories.length);
  const firmCaption = hasTargets ? 'Your targets first' : `${firmCount} firms`;

  return (
    <Screen
      header={
        <>
          <LargeTitleBar
            title="Firms"
            caption={directory === 'firms' ? firmCaption : 'Who runs the searches'}
          />
          <SegmentedControl
            label="Directory"
            options={DIRECTORY_OPTIONS}
            value={directory}
            onChange={setDirectory}
          />
        </>
      }
    >
      {directory === 'firms' ? <FirmDirectory /> : <HeadhunterDirectory />}
    </Screen>
  );
}
