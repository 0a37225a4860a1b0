import { type ComponentProps, type ReactElement } from 'react';

import { AppText } from './AppText';
import { Column } from './Layout';

interface PageHeadingProps extends Pick<
  ComponentProps<typeof Column>,
  'gap' | 'style' | 'children'
> {
  label?: string;
  title: string;
  summary?: string;
}

/** A display `title` with `label` above it, and `summary` and `children` below it. */
export function PageHeading({
  label,
  title,
  summary,
  gap = 'sm',
  style,
  children,
}: PageHeadingProps): ReactElement {
  return (
    <Column gap={gap} style={style}>
      {label !== undefined && (
        <AppText variant="label" color="secondary">
          {label}
        </AppText>
      )}
      <AppText variant="display" role="heading">
        {title}
      </AppText>
      {summary !== undefined && <AppText color="secondary">{summary}</AppText>}
      {children}
    </Column>
  );
}
