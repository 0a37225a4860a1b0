import { type ReactElement, type ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { TitleBar } from '@/components/TitleBar';
import { useRootNavigation } from '@/navigation/routes';

interface ScreenHeaderProps {
  title?: string;
  /** A task, such as a form or a review, closes instead of going back. */
  isTask?: boolean;
  trailing?: ReactNode;
  /** Defaults to going back. */
  onClose?: () => void;
}

export function ScreenHeader({
  title,
  isTask = false,
  trailing,
  onClose,
}: ScreenHeaderProps): ReactElement {
  const navigation = useRootNavigation();
  return (
    <TitleBar
      title={title}
      leading={
        <IconButton
          icon={isTask ? 'close' : 'chevron-back'}
          label={isTask ? 'Close' : 'Back'}
          onPress={onClose ?? navigation.goBack}
        />
      }
      trailing={trailing}
    />
  );
}
