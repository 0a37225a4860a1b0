import { type ReactElement } from 'react';

import { type IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListItem } from './ListItem';
import { type Option } from './options';

export interface ActionSheetProps<Value> {
  options: readonly (Option<Value> & { subtitle?: string; icon?: IconName })[];
  /** Marks the option that is currently in effect. */
  currentValue?: Value | null;
  trailingIcon?: IconName;
  onSelect: (value: Value) => void;
}

/** The list of choices inside a sheet. */
export function ActionSheet<Value>({
  options,
  currentValue,
  trailingIcon,
  onSelect,
}: ActionSheetProps<Value>): ReactElement {
  return (
    <ListGroup>
      {options.map(({ value, label, subtitle, icon }, index) => (
        <ListItem
          key={index}
          title={label}
          subtitle={subtitle}
          icon={icon}
          badge={value === currentValue ? { label: 'Current', icon: 'checkmark' } : undefined}
          trailingIcon={trailingIcon ?? null}
          onPress={() => onSelect(value)}
        />
      ))}
    </ListGroup>
  );
}
