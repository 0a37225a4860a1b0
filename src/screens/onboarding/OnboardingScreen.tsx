import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useBackButton } from '@/components/hooks/useBackButton';
import { Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import { TextButton } from '@/components/TextButton';
import { DEFAULT_PREFERENCES } from '@/domain/settings/preferences';
import { useCompleteOnboarding } from '@/hooks/useSettings';
import { spacing } from '@/theme/spacing';

import { DailyGoalPicker } from '../common/DailyGoalPicker';
import { SegmentPicker } from '../common/SegmentPicker';

export function OnboardingScreen(): ReactElement {
  const completeOnboarding = useCompleteOnboarding();
  const [step, setStep] = useState<'segments' | 'goal'>('segments');
  const [targetCategories, setTargetCategories] = useState(DEFAULT_PREFERENCES.targetCategories);
  const [dailyGoal, setDailyGoal] = useState(DEFAULT_PREFERENCES.dailyGoal);
  useBackButton(step === 'goal', () => setStep('segments'));

  const header = (
    <Row gap="sm" style={styles.steps}>
      <ProgressBar label="Step 1 of 2" progress={1} isFlexible />
      <ProgressBar label="Step 2 of 2" progress={step === 'goal' ? 1 : 0} isFlexible />
    </Row>
  );

  if (step === 'segments') {
    return (
      <ScrollScreen
        key={step}
        header={header}
        footer={<Button label="Continue" onPress={() => setStep('goal')} />}
      >
        <AppText variant="display" role="heading">
          Where do you want to land?
        </AppText>
        <SegmentPicker value={targetCategories} onChange={setTargetCategories} />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      key={step}
      header={header}
      footer={
        <>
          <Button
            label="Start preparing"
            onPress={() => completeOnboarding({ targetCategories, dailyGoal })}
          />
          <TextButton label="Back" onPress={() => setStep('segments')} />
        </>
      }
    >
      <AppText variant="display" role="heading">
        How many flashcards a day?
      </AppText>
      <AppText variant="small" color="secondary">
        Each card comes back just before you would forget it. You can change this later.
      </AppText>
      <DailyGoalPicker value={dailyGoal} onChange={setDailyGoal} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  steps: { paddingVertical: spacing.sm },
});
