import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner, type BannerProps } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { PageHeading } from '@/components/PageHeading';
import { ScrollScreen } from '@/components/ScrollScreen';
import { TextButton } from '@/components/TextButton';
import { formatPlanPrice, type PlanId } from '@/domain/premium/plan';
import { type PaywallNotice, usePaywall } from '@/hooks/usePaywall';
import { useRootNavigation } from '@/navigation/routes';
import { spacing } from '@/theme/spacing';

import { PlanPicker } from './PlanPicker';
import { PremiumBenefits } from './PremiumBenefits';
import { ScreenHeader } from '../common/ScreenHeader';

const NOTICE_BANNERS: Record<PaywallNotice, BannerProps> = {
  pending: {
    tone: 'info',
    icon: 'time-outline',
    title: 'Your purchase is pending',
    message: 'Premium starts as soon as the store confirms it.',
  },
  purchaseFailed: {
    tone: 'danger',
    icon: 'alert-circle-outline',
    title: "The purchase didn't go through",
    message: 'Try again. If you were charged, tap Restore purchases.',
  },
  nothingToRestore: {
    tone: 'info',
    icon: 'information-circle-outline',
    title: 'Nothing to restore',
    message: 'This store account has no active subscription.',
  },
  restoreFailed: {
    tone: 'warning',
    icon: 'alert-circle-outline',
    title: "The restore didn't finish",
    message: "Check that you're signed in to the store, then try again.",
  },
};

export function Paywall(): ReactElement {
  const navigation = useRootNavigation();
  const {
    plans,
    plansStatus,
    activeOperation,
    notice,
    reloadPlans,
    purchasePlan,
    restorePurchases,
  } = usePaywall();
  const [planId, setPlanId] = useState<PlanId>('annual');
  const selectedPlan = plans.find((plan) => plan.id === planId) ?? plans[0];

  return (
    <ScrollScreen
      gap="lg"
      header={<ScreenHeader isTask />}
      footer={
        <>
          {notice && <Banner {...NOTICE_BANNERS[notice]} isAnnounced />}
          {selectedPlan && (
            <>
              <Button
                label={`Subscribe for ${formatPlanPrice(selectedPlan)}`}
                isLoading={activeOperation === 'purchase'}
                isDisabled={activeOperation !== null}
                onPress={() => purchasePlan(selectedPlan.id)}
              />
              <AppText
                variant="caption"
                color="secondary"
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                Renews automatically until you cancel in your store account settings.
              </AppText>
            </>
          )}
          <Row gap="lg" isWrapping style={styles.links}>
            <TextButton
              label={activeOperation === 'restore' ? 'Restoring…' : 'Restore purchases'}
              isDisabled={activeOperation !== null}
              onPress={restorePurchases}
            />
            <TextButton label="Terms" onPress={() => navigation.navigate('Terms')} />
            <TextButton label="Privacy" onPress={() => navigation.navigate('Privacy')} />
          </Row>
        </>
      }
    >
      <PageHeading gap="xs" label="Hurdle Premium" title="Be ready the night the calls start" />
      <PremiumBenefits />
      <PlanPicker
        status={plansStatus}
        plans={plans}
        selectedPlanId={selectedPlan?.id}
        onSelect={setPlanId}
        onRetry={reloadPlans}
      />
      <AppText variant="caption" color="secondary">
        The directories, your pipeline and your contacts stay free without a subscription.
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', rowGap: 0, marginVertical: -spacing.sm },
});
