import { type ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { ChoiceCard } from '@/components/ChoiceCard';
import { Column } from '@/components/Layout';
import { Skeleton } from '@/components/Skeleton';
import {
  formatPlanPrice,
  getAnnualSavingPercent,
  type Plan,
  type PlanId,
} from '@/domain/premium/plan';
import { OFFLINE_MESSAGE } from '@/hooks/useNetwork';
import { type PlansStatus } from '@/hooks/usePaywall';

const PLAN_TITLES: Record<PlanId, string> = { annual: 'Annual', monthly: 'Monthly' };

interface PlanPickerProps {
  status: PlansStatus;
  plans: Plan[];
  selectedPlanId: PlanId | undefined;
  onSelect: (planId: PlanId) => void;
  onRetry: () => void;
}

export function PlanPicker({
  status,
  plans,
  selectedPlanId,
  onSelect,
  onRetry,
}: PlanPickerProps): ReactElement {
  if (status === 'loading') return <Skeleton label="Loading plans" rowCount={2} />;
  if (status === 'offline') {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        title={OFFLINE_MESSAGE}
        message="Plans will load when you reconnect."
      />
    );
  }
  if (status === 'unavailable') {
    return (
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        title="Plans unavailable — try again"
        action={{ label: 'Retry', onPress: onRetry }}
      />
    );
  }

  const savingPercent = getAnnualSavingPercent(plans);
  const plansByDescendingPrice = [...plans].sort((first, second) => second.price - first.price);
  return (
    <Column gap="md" role="radiogroup" aria-label="Plan">
      {plansByDescendingPrice.map((plan) => (
        <ChoiceCard
          key={plan.id}
          role="radio"
          title={PLAN_TITLES[plan.id]}
          subtitle={formatPlanPrice(plan)}
          badge={
            plan.id === 'annual' && savingPercent !== null
              ? { label: `Save ${savingPercent}%`, tone: 'success' }
              : undefined
          }
          isSelected={plan.id === selectedPlanId}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </Column>
  );
}
