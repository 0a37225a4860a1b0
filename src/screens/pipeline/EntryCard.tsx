import { type ReactElement } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BadgeList } from '@/components/BadgeList';
import { Card } from '@/components/Card';
import { FirmLogo } from '@/components/FirmLogo';
import { Column, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { useCurrentTime } from '@/contexts/ClockContext';
import { type EntrySummary } from '@/domain/pipeline/entrySummary';
import { formatStageProgress, isTerminalStage, STAGE_LABELS } from '@/domain/pipeline/stage';
import { formatCount } from '@/domain/text/formatCount';
import { joinDetails } from '@/domain/text/joinDetails';
import { useNextEvent } from '@/hooks/useAgenda';
import { useRootNavigation } from '@/navigation/routes';
import { spacing } from '@/theme/spacing';

import { StageProgress } from './StageProgress';
import { getEventBadge, getFollowUpBadge } from '../agenda/agendaBadges';

interface EntryCardProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  entry: EntrySummary;
  /** A 44-point control at the card's top corner. It is a sibling, so a screen reader can reach it. */
  accessory: ReactElement;
  onLongPress?: () => void;
}

export function EntryCard({ entry, accessory, ...touchableProps }: EntryCardProps): ReactElement {
  const navigation = useRootNavigation();
  const now = useCurrentTime();
  const nextEvent = useNextEvent(entry.id);
  const { firmName, stage, followUpAt, contactCount } = entry;

  const caption = joinDetails(
    STAGE_LABELS[stage],
    contactCount > 0 && formatCount(contactCount, 'contact'),
  );
  const badges = [
    ...(nextEvent ? [getEventBadge(nextEvent, now)] : []),
    ...(followUpAt === null || isTerminalStage(stage) ? [] : [getFollowUpBadge(followUpAt, now)]),
  ];

  return (
    <View style={styles.container}>
      <Touchable
        {...touchableProps}
        label={[
          firmName,
          caption,
          formatStageProgress(stage),
          ...badges.map((badge) => badge.label),
        ].join(', ')}
        onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
      >
        <Card>
          <Row style={styles.heading}>
            <FirmLogo name={firmName} firmId={entry.firmId} />
            <Column isFlexible>
              <AppText variant="rowTitle" numberOfLines={2}>
                {firmName}
              </AppText>
              <AppText variant="caption" color="secondary">
                {caption}
              </AppText>
            </Column>
          </Row>
          <StageProgress stage={stage} />
          <BadgeList badges={badges} />
        </Card>
      </Touchable>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md },
  heading: { paddingRight: spacing.xxl + spacing.xs },
  accessory: { position: 'absolute', top: spacing.lg, right: spacing.xs },
});
