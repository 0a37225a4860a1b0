import { type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { MarkdownText } from '@/components/MarkdownText';
import { ScrollScreen } from '@/components/ScrollScreen';

import { ScreenHeader } from '../common/ScreenHeader';

export function DocumentScreen({
  title,
  markdown,
}: {
  title: string;
  markdown: string;
}): ReactElement {
  return (
    <ScrollScreen header={<ScreenHeader />}>
      <AppText variant="display" role="heading">
        {title}
      </AppText>
      <MarkdownText>{markdown}</MarkdownText>
    </ScrollScreen>
  );
}
