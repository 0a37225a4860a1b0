import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/spacing';

import { AppText, type TextColor } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { type PressHandler, Touchable } from './Touchable';

interface ListItemProps {
  title: string;
  subtitle?: string;
  /** Limits the title and the subtitle to this many lines each. */
  maxLineCount?: number;
  color?: TextColor;
  icon?: IconName;
  leading?: ReactNode;
  /** The current value of a setting, shown before the trailing icon. */
  value?: string;
  /** A badge at the end of the row. */
  badge?: BadgeProps;
  /** A badge below the text. */
  status?: BadgeProps;
  trailing?: ReactNode;
  /** Defaults to a chevron when the row is pressable. Pass null for no icon. */
  trailingIcon?: IconName | null;
  onPress?: PressHandler;
  /** Content below the text, such as a progress bar. */
  children?: ReactNode;
  /** States `children` in words: a screen reader does not read the views inside a pressable row. */
  description?: string;
}

export function ListItem({
  title,
  subtitle,
  maxLineCount,
  color,
  icon,
  leading,
  value,
  badge,
  status,
  trailing,
  onPress,
  trailingIcon = onPress ? 'chevron-forward' : null,
  children,
  description,
}: ListItemProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      {leading}
      <Column isFlexible>
        <AppText variant="rowTitle" color={color} numberOfLines={maxLineCount}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="secondary" numberOfLines={maxLineCount}>
            {subtitle}
          </AppText>
        )}
        {status && (
          <Column align="flex-start" style={styles.children}>
            <Badge {...status} />
          </Column>
        )}
        {Boolean(children) && <View style={styles.children}>{children}</View>}
      </Column>
      {value !== undefined && (
        <AppText variant="caption" color="secondary" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {badge && <Badge {...badge} />}
      {trailing}
      {trailingIcon && <Icon name={trailingIcon} size={18} color="secondary" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  const label = [title, subtitle, status?.label, value, badge?.label].filter(Boolean).join(', ');
  return (
    <Touchable label={label} accessibilityHint={description} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  children: { marginTop: spacing.sm },
  value: { maxWidth: '45%' },
});
