import { type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useDeals } from '@/hooks/useDeals';
import { type ScreenProps } from '@/navigation/routes';

import { ConfidentialityNotice } from './ConfidentialityNotice';
import { DealRow } from './DealRow';
import { ScreenHeader } from '../common/ScreenHeader';

export function DealListScreen({ navigation }: ScreenProps<'Deals'>): ReactElement | null {
  const deals = useDeals();
  if (!deals) return null;

  const addDeal = (): void => navigation.navigate('NewDeal');
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="My deals"
          trailing={<IconButton variant="filled" icon="add" label="Add deal" onPress={addDeal} />}
        />
      }
    >
      {deals.length === 0 ? (
        <EmptyState
          icon="document-lock-outline"
          title="Know your deals cold"
          message="Every interview asks about one. Your sheets stay on this phone, and are never synced or exported."
          action={{ label: 'Add your first deal', onPress: addDeal }}
        />
      ) : (
        <>
          <ListGroup>
            {deals.map((deal) => (
              <DealRow key={deal.id} deal={deal} />
            ))}
          </ListGroup>
          <ConfidentialityNotice />
        </>
      )}
    </ScrollScreen>
  );
}
