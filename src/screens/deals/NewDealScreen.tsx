import { type ReactElement } from 'react';

import { EMPTY_DEAL_VALUES } from '@/domain/deals/deal';
import { useSaveDeal } from '@/hooks/useDeals';
import { type ScreenProps } from '@/navigation/routes';

import { DealForm } from './DealForm';

export function NewDealScreen({ navigation }: ScreenProps<'NewDeal'>): ReactElement {
  return (
    <DealForm
      title="New deal"
      initialValues={EMPTY_DEAL_VALUES}
      onSave={useSaveDeal()}
      onSaved={(dealId) => navigation.replace('Deal', { dealId })}
    />
  );
}
