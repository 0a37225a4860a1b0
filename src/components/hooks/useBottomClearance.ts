import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, TAB_BAR_HEIGHT } from '@/theme/spacing';

/** The distance from the bottom of the window that keeps a control clear of the home indicator. */
export function useBottomClearance(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
}

/** The bottom padding that lets a tab's content scroll clear of the floating tab bar. */
export function useTabBarClearance(): number {
  return useBottomClearance() + TAB_BAR_HEIGHT + spacing.lg;
}
