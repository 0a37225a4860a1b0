import { type PropsWithChildren, type ReactElement } from 'react';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { spacing } from '@/theme/spacing';

import { Column } from '../Layout';

/** A spoken script. */
export function MarkdownQuote({ children }: PropsWithChildren): ReactElement {
  return (
    <Column gap="md" style={useStyles().quote}>
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quote: { paddingLeft: spacing.lg, borderLeftWidth: 2, borderLeftColor: colors.text },
}));
