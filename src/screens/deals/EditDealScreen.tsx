import { type ReactElement } from 'react';

import { useDealSnapshot, useDeleteDeal, useSaveDeal } from '@/hooks/useDeals';
import { type ScreenProps } from '@/navigation/routes';

import { DealForm } from './DealForm';
import { RecordFallback } from '../common/RecordFallback';

export function EditDealScreen({ route }: ScreenProps<'EditDeal'>): ReactElement {
  const { dealId } = route.params;
  const deal = useDealSnapshot(dealId);
  const saveDeal = useSaveDeal();
  const deleteDeal = useDeleteDeal();
  if (!deal) return <RecordFallback name="deal" isLoading={deal === undefined} />;

  return (
    <DealForm
      title="Edit deal"
      initialValues={deal}
      onSave={(values) => saveDeal({ ...values, id: dealId })}
      deletion={{
        label: 'Delete deal',
        title: `Delete ${deal.codeName}?`,
        message: "This phone has the only copy of this sheet, so it can't be restored.",
        recordId: dealId,
        deleteRecord: deleteDeal,
      }}
    />
  );
}
