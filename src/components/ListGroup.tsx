import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroupRow } from './ListGroupRow';

/** A bordered card with a divider between its children. `GroupedList` is the form for long lists. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupRow>
      ))}
    </View>
  );
}
