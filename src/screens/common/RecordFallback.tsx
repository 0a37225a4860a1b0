import { type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useRootNavigation } from '@/navigation/routes';

import { ScreenHeader } from './ScreenHeader';

interface RecordFallbackProps {
  /** What the screen would show, in the candidate's words: `contact`. */
  name: string;
  isLoading?: boolean;
}

/** A detail screen's fallback: nothing while `isLoading`, then a message that the record is missing. */
export function RecordFallback({
  name,
  isLoading = false,
}: RecordFallbackProps): ReactElement | null {
  const navigation = useRootNavigation();
  if (isLoading) return null;
  return (
    <ScrollScreen header={<ScreenHeader />}>
      <EmptyState
        icon="help-circle-outline"
        message={`This ${name} is no longer here.`}
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </ScrollScreen>
  );
}
