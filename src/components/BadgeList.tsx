import { type ReactElement } from 'react';

import { Badge, type BadgeProps } from './Badge';
import { Row } from './Layout';

export function BadgeList({ badges }: { badges: readonly BadgeProps[] }): ReactElement | null {
  if (badges.length === 0) return null;
  return (
    <Row gap="sm" isWrapping>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
}
