import { type ReactElement } from 'react';

import { IconCircle } from '@/components/IconCircle';
import { ListItem } from '@/components/ListItem';
import { type Deal } from '@/domain/deals/deal';
import { formatDealSummary } from '@/domain/deals/formatDealSummary';
import { useRootNavigation } from '@/navigation/routes';

export function DealRow({ deal }: { deal: Deal }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ListItem
      title={deal.codeName}
      subtitle={formatDealSummary(deal)}
      maxLineCount={2}
      leading={<IconCircle icon="document-lock-outline" />}
      onPress={() => navigation.navigate('Deal', { dealId: deal.id })}
    />
  );
}
