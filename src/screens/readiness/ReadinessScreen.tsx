import { type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Section } from '@/components/Section';
import { useReadiness } from '@/hooks/useReadiness';

import { CardForecast } from './CardForecast';
import { CategoryScores } from './CategoryScores';
import { LboTrend } from './LboTrend';
import { RatingInvitation } from './RatingInvitation';
import { useDrillAction } from './useDrillAction';
import { ScreenHeader } from '../common/ScreenHeader';

export function ReadinessScreen(): ReactElement | null {
  const readiness = useReadiness();
  const getDrillAction = useDrillAction();
  if (!readiness) return null;

  const hasRatings = readiness.categories.length > 0;
  return (
    <ScrollScreen
      header={<ScreenHeader title="Readiness" />}
      footer={hasRatings && <Button icon="play" {...getDrillAction(readiness)} />}
    >
      <LboTrend />
      <CardForecast />
      <Section title="Questions">
        {hasRatings ? <CategoryScores categories={readiness.categories} /> : <RatingInvitation />}
      </Section>
    </ScrollScreen>
  );
}
