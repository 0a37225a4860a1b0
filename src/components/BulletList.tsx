import { type ReactElement } from 'react';

import { type TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { MarkdownText } from './MarkdownText';

interface BulletListProps {
  /** Authored text, which may contain bold Markdown. */
  items: readonly string[];
  icon: IconName;
  color?: TextColor;
}

export function BulletList({ items, icon, color }: BulletListProps): ReactElement {
  return (
    <Column gap="md">
      {items.map((item) => (
        <Row key={item} align="flex-start">
          <Icon name={icon} color={color} />
          <Column isFlexible>
            <MarkdownText variant="small">{item}</MarkdownText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
