import { type ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { formatCount } from '@/domain/text/formatCount';
import { useRootNavigation } from '@/navigation/routes';

export function LockedCardsRow({ lockedCount }: { lockedCount: number }): ReactElement | null {
  const navigation = useRootNavigation();
  if (lockedCount === 0) return null;

  return (
    <ListGroup>
      <ListItem
        icon="lock-closed-outline"
        title={`Unlock ${formatCount(lockedCount, 'more card')}`}
        subtitle="Included in Premium"
        onPress={() => navigation.navigate('Paywall')}
      />
    </ListGroup>
  );
}
