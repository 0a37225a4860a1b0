import { type ReactElement } from 'react';

import { BadgeList } from './BadgeList';

export function TagList({ tags }: { tags: readonly string[] }): ReactElement {
  return <BadgeList badges={tags.map((label) => ({ label }))} />;
}
