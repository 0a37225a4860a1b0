import { type PropsWithChildren, type ReactElement } from 'react';

import { Row } from './Layout';

/** Flexible buttons side by side. They stack when their labels cannot share the width. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row gap="sm" align="stretch" isWrapping>
      {children}
    </Row>
  );
}
