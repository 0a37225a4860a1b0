import { type ReactElement } from 'react';

import { IconCircle } from '@/components/IconCircle';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Section } from '@/components/Section';
import { useDeals } from '@/hooks/useDeals';
import { useRootNavigation } from '@/navigation/routes';

import { DealRow } from './DealRow';

const MAX_ROW_COUNT = 3;

export function DealsSection(): ReactElement | null {
  const navigation = useRootNavigation();
  const deals = useDeals();
  if (!deals) return null;

  const isEmpty = deals.length === 0;
  const seeAllAction = { label: 'All deals', onPress: () => navigation.navigate('Deals') };
  return (
    <Section title="My deals" action={isEmpty ? undefined : seeAllAction}>
      <ListGroup>
        {deals.slice(0, MAX_ROW_COUNT).map((deal) => (
          <DealRow key={deal.id} deal={deal} />
        ))}
        {isEmpty && (
          <ListItem
            title="Add your first deal"
            subtitle="Every interview asks about one. Its numbers stay on this phone."
            leading={<IconCircle icon="add" />}
            onPress={() => navigation.navigate('NewDeal')}
          />
        )}
      </ListGroup>
    </Section>
  );
}
