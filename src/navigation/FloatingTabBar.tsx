import { type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useBottomClearance } from '@/components/hooks/useBottomClearance';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { radius, spacing, TAB_BAR_HEIGHT } from '@/theme/spacing';

import { type TabParamList } from './routes';

const TAB_ICONS = {
  Learn: 'book',
  Practice: 'barbell',
  Firms: 'business',
  Pipeline: 'funnel',
  Me: 'person',
} as const;

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const bottom = useBottomClearance();

  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const icon = TAB_ICONS[name as keyof TabParamList];
        const color = isSelected ? 'neutral' : 'secondary';

        function handlePress(): void {
          // The selected tab's list listens for this event and scrolls to the top.
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(name);
        }

        return (
          <Touchable
            key={key}
            role="tab"
            label={name}
            aria-selected={isSelected}
            onPress={handlePress}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
            <AppText variant="tab" color={color} numberOfLines={1}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.pill,
  },
  selectedTab: { backgroundColor: colors.divider },
}));
