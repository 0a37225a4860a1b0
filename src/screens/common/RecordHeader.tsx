import { type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';

import { ScreenHeader } from './ScreenHeader';

interface RecordHeaderProps {
  title: string;
  onEdit: () => void;
}

/** The header of a record's detail screen, with its edit button. */
export function RecordHeader({ title, onEdit }: RecordHeaderProps): ReactElement {
  return (
    <ScreenHeader
      title={title}
      trailing={<IconButton icon="create-outline" label="Edit" onPress={onEdit} />}
    />
  );
}
