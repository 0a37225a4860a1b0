import { type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { DataTable } from '@/components/DataTable';
import { EmptyCard } from '@/components/EmptyCard';
import { IconCircle } from '@/components/IconCircle';
import { PROFILE_IMAGE_SIZE, ProfileHeading } from '@/components/ProfileHeading';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StatStrip } from '@/components/StatStrip';
import { type DealFigures } from '@/domain/deals/deal';
import { describeMissingRatios } from '@/domain/deals/dealRatios';
import { formatFigure, listComputedFigures, listEnteredFigures } from '@/domain/deals/figure';
import { joinDetails } from '@/domain/text/joinDetails';
import { useDeal } from '@/hooks/useDeals';
import { type ScreenProps } from '@/navigation/routes';

import { ConfidentialityNotice } from './ConfidentialityNotice';
import { DealNotes } from './DealNotes';
import { RecordFallback } from '../common/RecordFallback';
import { RecordHeader } from '../common/RecordHeader';

function FigureCards({ deal }: { deal: DealFigures }): ReactElement {
  const computedFigures = listComputedFigures(deal);
  const enteredFigures = listEnteredFigures(deal);
  const missingRatiosText = describeMissingRatios(deal);
  return (
    <>
      {computedFigures.some(({ value }) => value !== null) && (
        <StatStrip
          stats={computedFigures.map((figure) => ({ ...figure, value: formatFigure(figure) }))}
        />
      )}
      {missingRatiosText !== null && (
        <EmptyCard icon="calculator-outline" message={missingRatiosText} />
      )}
      {enteredFigures.some(({ value }) => value !== null) && (
        <Card>
          <DataTable
            rows={enteredFigures.map((figure) => ({ cells: [figure.label, formatFigure(figure)] }))}
          />
        </Card>
      )}
    </>
  );
}

export function DealScreen({ route, navigation }: ScreenProps<'Deal'>): ReactElement {
  const { dealId } = route.params;
  const deal = useDeal(dealId);
  if (!deal) return <RecordFallback name="deal" isLoading={deal === undefined} />;

  return (
    <ScrollScreen
      header={
        <RecordHeader
          title="Deal sheet"
          onEdit={() => navigation.navigate('EditDeal', { dealId })}
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="calculator-outline"
            label="As an LBO"
            isFlexible
            onPress={() => navigation.navigate('DealLbo', { dealId })}
          />
          <Button
            icon="eye-off-outline"
            label="Quiz me"
            isFlexible
            onPress={() => navigation.navigate('DealQuiz', { dealId })}
          />
        </ButtonRow>
      }
    >
      <ProfileHeading
        image={<IconCircle icon="document-lock-outline" size={PROFILE_IMAGE_SIZE} />}
        name={deal.codeName}
        caption={joinDetails(deal.industry, deal.role)}
      />
      <ConfidentialityNotice />
      <FigureCards deal={deal} />
      <DealNotes deal={deal} />
    </ScrollScreen>
  );
}
