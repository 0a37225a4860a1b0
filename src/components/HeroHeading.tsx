import { type ReactElement } from 'react';

import { AppText } from './AppText';
import { Column } from './Layout';

interface HeroHeadingProps {
  label: string;
  title: string;
  caption: string;
}

/** The three lines of text that lead a hero card. It fills the width of its row. */
export function HeroHeading({ label, title, caption }: HeroHeadingProps): ReactElement {
  return (
    <Column gap="sm" isFlexible>
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      <Column>
        <AppText variant="title">{title}</AppText>
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
      </Column>
    </Column>
  );
}
