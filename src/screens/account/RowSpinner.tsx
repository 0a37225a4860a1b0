import { type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';

/** Decorative: the row's subtitle says what is in progress. */
export function RowSpinner(): ReactElement {
  return <ActivityIndicator color={useColors().secondaryText} aria-hidden />;
}
