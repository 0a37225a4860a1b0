import { type ReactElement } from 'react';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { radius, spacing } from '@/theme/spacing';

import { AppText } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { type PressHandler, Touchable } from './Touchable';

interface ChoiceCardProps {
  role: 'checkbox' | 'radio';
  title: string;
  subtitle: string;
  badge?: BadgeProps;
  isSelected: boolean;
  onPress: PressHandler;
}

export function ChoiceCard({
  role,
  title,
  subtitle,
  badge,
  isSelected,
  onPress,
}: ChoiceCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={[title, subtitle, badge?.label].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Column isFlexible>
        <Row gap="sm" isWrapping>
          <AppText variant="rowTitle">{title}</AppText>
          {badge && <Badge {...badge} />}
        </Row>
        <AppText variant="caption" color="secondary">
          {subtitle}
        </AppText>
      </Column>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'neutral' : 'secondary'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The padding compensates for the thicker border, so the text does not shift.
  selected: {
    borderWidth: 2,
    borderColor: colors.text,
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.md - 1,
  },
}));
