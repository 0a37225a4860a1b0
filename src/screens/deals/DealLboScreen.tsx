import { type ReactElement } from 'react';

import { buildLboBasis } from '@/domain/deals/lboBasis';
import { useDealSnapshot } from '@/hooks/useDeals';
import { type ScreenProps } from '@/navigation/routes';

import { LboForm } from './LboForm';
import { MissingFigures } from './MissingFigures';
import { RecordFallback } from '../common/RecordFallback';

export function DealLboScreen({ route }: ScreenProps<'DealLbo'>): ReactElement {
  const deal = useDealSnapshot(route.params.dealId);
  if (!deal) return <RecordFallback name="deal" isLoading={deal === undefined} />;

  const result = buildLboBasis(deal);
  return result.status === 'complete' ? (
    <LboForm deal={deal} basis={result.basis} />
  ) : (
    <MissingFigures dealId={deal.id} title="As an LBO" message={result.message} />
  );
}
