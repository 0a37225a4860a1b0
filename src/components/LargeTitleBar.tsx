import { type PropsWithChildren, type ReactElement } from 'react';

import { AppText } from './AppText';
import { Column, Row } from './Layout';

/** The bar of a tab: a caption over a display title. `children` are its buttons. */
export function LargeTitleBar({
  title,
  caption,
  children,
}: PropsWithChildren<{ title: string; caption: string }>): ReactElement {
  return (
    <Row align="flex-end">
      <Column isFlexible>
        <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.5}>
          {caption}
        </AppText>
        <AppText variant="display" role="heading">
          {title}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}
