import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Section } from '@/components/Section';
import { QUESTION_CATEGORY_LABELS } from '@/domain/questions/question';
import { type CategoryReadiness, READINESS_FORMULA } from '@/domain/readiness/categoryReadiness';
import { useReadiness } from '@/hooks/useReadiness';
import { useRootNavigation } from '@/navigation/routes';

import { getScoreTone } from './getScoreTone';
import { RatingInvitation } from './RatingInvitation';
import { useDrillAction } from './useDrillAction';

function ScoreRow({ category, score }: CategoryReadiness): ReactElement {
  const label = QUESTION_CATEGORY_LABELS[category];
  return (
    <Row gap="sm">
      <AppText variant="small" isFlexible>
        {label}
      </AppText>
      <View style={styles.bar}>
        <ProgressBar label={label} progress={score / 100} tone={getScoreTone(score)} />
      </View>
      <AppText variant="smallStrong" align="right" isTabular style={styles.score}>
        {score}%
      </AppText>
    </Row>
  );
}

export function ReadinessSection(): ReactElement | null {
  const navigation = useRootNavigation();
  const readiness = useReadiness();
  const getDrillAction = useDrillAction();
  if (!readiness) return null;

  const { categories } = readiness;
  const openDetails = (): void => navigation.navigate('Readiness');
  if (categories.length === 0) {
    return (
      <Section title="Readiness" action={{ label: 'Details', onPress: openDetails }}>
        <RatingInvitation />
      </Section>
    );
  }

  const scoreTexts = categories.map(
    ({ category, score }) => `${QUESTION_CATEGORY_LABELS[category]} ${score}%`,
  );
  return (
    <Section title="Readiness" action={getDrillAction(readiness)}>
      <Card action={{ label: `Readiness details, ${scoreTexts.join(', ')}`, onPress: openDetails }}>
        {categories.map((categoryReadiness) => (
          <ScoreRow key={categoryReadiness.category} {...categoryReadiness} />
        ))}
        <Divider />
        <Row>
          <AppText variant="caption" color="secondary" isFlexible>
            {READINESS_FORMULA}
          </AppText>
          <Icon name="chevron-forward" size={18} color="secondary" />
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { width: '30%' },
  score: { minWidth: 42 },
});
