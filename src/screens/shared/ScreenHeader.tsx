import { type ReactElement, type ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { TitleBar } from '@/components/TitleBar';
import { useRootNavigation } from '@/navigation/routes';

interface ScreenHeaderProps {
  title?: string;
  /** A task, such as a form or a review, closes instead of going back. */
  isTask?: boolean;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, isTask = false, trailing }: ScreenHeaderProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <TitleBar
      title={title}
      leading={
        <IconButton
          icon={isTask ? 'close' : 'chevron-back'}
          label={isTask ? 'Close' : 'Back'}
          onPress={navigation.goBack}
        />
      }
      trailing={trailing}
    />
  );
}
