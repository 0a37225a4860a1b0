import { type PropsWithChildren, type ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { radius, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Row } from './Layout';
import { type LabeledAction } from './TextButton';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  /** An uppercase heading inside the card. */
  title?: string;
  /** A caption at the end of the heading's row. */
  caption?: string;
  /** Makes the whole card a button. Its label replaces the content for a screen reader. */
  action?: LabeledAction;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, caption, action, style, children }: CardProps): ReactElement {
  const cardStyle = [useStyles().card, style];
  const content = (
    <>
      {title !== undefined && (
        <Row>
          <AppText variant="label" color="secondary" role="heading" isFlexible>
            {title}
          </AppText>
          {caption !== undefined && (
            <AppText variant="caption" color="secondary">
              {caption}
            </AppText>
          )}
        </Row>
      )}
      {children}
    </>
  );

  return action ? (
    <Touchable {...action} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
