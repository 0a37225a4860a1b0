import { type PropsWithChildren, type ReactElement } from 'react';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { radius, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

/** A tip set apart from the text around it. */
export function Callout({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Column gap="sm" style={useStyles().callout}>
      <Row gap="sm">
        <Icon name="bulb-outline" size={18} color="info" />
        <AppText variant="smallStrong" color="info">
          {title}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  callout: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.tones.info.tint,
  },
}));
