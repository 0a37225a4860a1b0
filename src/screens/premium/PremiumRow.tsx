import { type ReactElement } from 'react';

import { ListItem } from '@/components/ListItem';
import { useCurrentTime } from '@/contexts/ClockContext';
import { usePremium } from '@/contexts/PremiumContext';
import { formatDate } from '@/domain/dates/formatDate';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import { useRootNavigation } from '@/navigation/routes';

export function PremiumRow(): ReactElement {
  const navigation = useRootNavigation();
  const now = useCurrentTime();
  const { isPremium, activeUntil } = usePremium();
  const { openSubscriptionPage } = useExternalLinks();

  if (!isPremium) {
    return (
      <ListItem
        icon="ribbon-outline"
        title="Premium"
        subtitle="You're on the free plan"
        value="See plans"
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  return (
    <ListItem
      icon="ribbon-outline"
      title="Premium"
      subtitle={activeUntil === null ? 'Active' : `Active until ${formatDate(activeUntil, now)}`}
      value="Manage"
      trailingIcon="open-outline"
      onPress={openSubscriptionPage}
    />
  );
}
