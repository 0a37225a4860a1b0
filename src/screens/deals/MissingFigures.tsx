import { type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useRootNavigation } from '@/navigation/routes';

import { ScreenHeader } from '../common/ScreenHeader';

interface MissingFiguresProps {
  dealId: string;
  title: string;
  message: string;
}

/** The fallback of a screen that needs figures which the deal lacks. The form replaces it. */
export function MissingFigures({ dealId, title, message }: MissingFiguresProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ScrollScreen header={<ScreenHeader title={title} isTask />}>
      <EmptyState
        icon="calculator-outline"
        message={message}
        action={{
          label: 'Edit figures',
          onPress: () => navigation.replace('EditDeal', { dealId }),
        }}
      />
    </ScrollScreen>
  );
}
