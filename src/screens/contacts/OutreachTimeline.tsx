import { type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyCard } from '@/components/EmptyCard';
import { type IconName } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { Column, Row } from '@/components/Layout';
import { Section } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { useCurrentTime } from '@/contexts/ClockContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { type Channel, CHANNEL_LABELS, type Outreach } from '@/domain/contacts/outreach';
import { formatDay } from '@/domain/dates/formatDate';
import { useRootNavigation } from '@/navigation/routes';
import { spacing } from '@/theme/spacing';

const CHANNEL_ICONS: Record<Channel, IconName> = {
  email: 'mail-outline',
  call: 'call-outline',
  coffee: 'cafe-outline',
  linkedin: 'logo-linkedin',
  other: 'chatbubble-outline',
};

function TimelineRow({ outreach, isLast }: { outreach: Outreach; isLast: boolean }): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const date = formatDay(outreach.date, useCurrentTime());
  const { id, channel, summary } = outreach;

  return (
    <Touchable
      label={`${CHANNEL_LABELS[channel]}, ${date}. ${summary}`}
      onPress={() => navigation.navigate('EditOutreach', { outreachId: id })}
    >
      <Row align="stretch">
        <Column align="center">
          <IconCircle icon={CHANNEL_ICONS[channel]} size={44} />
          {!isLast && <View style={styles.connector} />}
        </Column>
        <Column isFlexible style={styles.text}>
          <Row>
            <AppText variant="rowTitle" isFlexible>
              {CHANNEL_LABELS[channel]}
            </AppText>
            <AppText variant="caption" color="secondary">
              {date}
            </AppText>
          </Row>
          <AppText variant="small" color="secondary">
            {summary || 'No summary'}
          </AppText>
        </Column>
      </Row>
    </Touchable>
  );
}

export function OutreachTimeline({ outreach }: { outreach: readonly Outreach[] }): ReactElement {
  return (
    <Section title="Outreach">
      <View>
        {outreach.length === 0 && (
          <EmptyCard
            icon="chatbubbles-outline"
            message="No outreach yet. Log each email, call or coffee, and set the next follow-up."
          />
        )}
        {outreach.map((record, index) => (
          <TimelineRow key={record.id} outreach={record} isLast={index === outreach.length - 1} />
        ))}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  connector: { flex: 1, width: 1, backgroundColor: colors.border },
  text: { paddingBottom: spacing.xl },
}));
