import { type ComponentProps, type ReactElement } from 'react';

import { AppText } from './AppText';
import { Row } from './Layout';
import { ProgressBar } from './ProgressBar';

/** A progress bar with its figure as text at the end. */
export function ProgressRow({
  caption,
  ...barProps
}: ComponentProps<typeof ProgressBar> & { caption: string }): ReactElement {
  return (
    <Row>
      <ProgressBar {...barProps} isFlexible />
      <AppText variant="caption" color="secondary" isTabular>
        {caption}
      </AppText>
    </Row>
  );
}
