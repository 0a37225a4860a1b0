import { useReminderTaps } from '@/hooks/useReminderTaps';

import { useRootNavigation } from './routes';
import { useOpenRecord } from './useOpenRecord';

/** Opens the record of a tapped reminder, or Pipeline if the record is gone. */
export function ReminderTapRouter(): null {
  const navigation = useRootNavigation();
  const openRecord = useOpenRecord();

  useReminderTaps((link) => {
    if (link) openRecord(link);
    else navigation.navigate('Tabs', { screen: 'Pipeline' }, { pop: true });
  });
  return null;
}
