import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Column } from '@/components/Layout';

export function CsvIntroduction({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <Column gap="sm">
      <AppText variant="display" role="heading">
        {title}
      </AppText>
      <AppText color="secondary">{message}</AppText>
    </Column>
  );
}
