import { type PropsWithChildren, type ReactElement } from 'react';

import { createThemedStyles, ThemeContext } from '@/contexts/ThemeContext';
import { heroColors } from '@/theme/colors';
import { radius, spacing } from '@/theme/spacing';

import { Card } from './Card';
import { type LabeledAction } from './TextButton';

/** The one inverted card of a screen. Its children receive the inverted palette. */
export function HeroCard({
  action,
  children,
}: PropsWithChildren<{ action?: LabeledAction }>): ReactElement {
  return (
    <Card action={action} style={useStyles().hero}>
      <ThemeContext value={heroColors}>{children}</ThemeContext>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    padding: spacing.xl,
    borderRadius: radius.hero,
    borderWidth: 0,
    backgroundColor: colors.hero,
  },
}));
