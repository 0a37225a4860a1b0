import { type ReactElement, useState } from 'react';

import { ListGroup } from './ListGroup';
import { TextButton } from './TextButton';

const INITIAL_ROW_COUNT = 4;
const PAGE_SIZE = 20;

/** A `ListGroup` that shows its first rows, and more on request. */
export function ExpandableListGroup({ children }: { children: ReactElement[] }): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // The button is as tall as a row, so it never replaces a single one.
  if (children.length <= rowCount + 1) return <ListGroup>{children}</ListGroup>;

  return (
    <ListGroup>
      {children.slice(0, rowCount)}
      <TextButton
        label={`Show ${Math.min(children.length - rowCount, PAGE_SIZE)} more`}
        onPress={() => setRowCount(rowCount + PAGE_SIZE)}
      />
    </ListGroup>
  );
}
