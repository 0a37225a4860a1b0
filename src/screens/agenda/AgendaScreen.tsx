import { FlashList } from '@shopify/flash-list';
import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { useBottomClearance } from '@/components/hooks/useBottomClearance';
import { ListGroupRow } from '@/components/ListGroupRow';
import { Screen } from '@/components/Screen';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useCurrentTime } from '@/contexts/ClockContext';
import { type AgendaRow, buildAgendaRows } from '@/domain/agenda/buildAgendaRows';
import { type Urgency } from '@/domain/agenda/urgency';
import { useAgendaItems } from '@/hooks/useAgenda';
import { type ScreenProps } from '@/navigation/routes';
import { SCREEN_MARGIN, spacing } from '@/theme/spacing';

import { FollowUpRow } from './FollowUpRow';
import { RemindersBanner } from '../common/RemindersBanner';
import { ScreenHeader } from '../common/ScreenHeader';
import { EventRow } from '../events/EventRow';

const GROUP_TITLES: Record<Urgency, string> = {
  overdue: 'Overdue',
  today: 'Today',
  upcoming: 'Upcoming',
};

function AgendaListRow({ item, urgency, groupIndex, groupSize }: AgendaRow): ReactElement {
  return (
    <>
      {groupIndex === 0 && (
        <AppText
          variant="label"
          color={urgency === 'overdue' ? 'danger' : 'secondary'}
          role="heading"
          style={styles.heading}
        >
          {GROUP_TITLES[urgency]} · {groupSize}
        </AppText>
      )}
      <ListGroupRow isFirst={groupIndex === 0} isLast={groupIndex === groupSize - 1}>
        {item.kind === 'event' ? (
          <EventRow event={item.event} firmName={item.name} />
        ) : (
          <FollowUpRow followUp={item} />
        )}
      </ListGroupRow>
    </>
  );
}

export function AgendaScreen({ navigation }: ScreenProps<'Agenda'>): ReactElement | null {
  const items = useAgendaItems();
  const now = useCurrentTime();
  const paddingBottom = useBottomClearance();
  if (!items) return null;

  const rows = buildAgendaRows(items, now);
  if (rows.length === 0) {
    return (
      <ScrollScreen header={<ScreenHeader title="Agenda" />}>
        <EmptyState
          icon="calendar-outline"
          message="Nothing is coming up. Follow-ups and interviews that you add to a firm appear here."
          action={{
            label: 'Open pipeline',
            onPress: () => navigation.popTo('Tabs', { screen: 'Pipeline' }),
          }}
        />
      </ScrollScreen>
    );
  }

  return (
    <Screen header={<ScreenHeader title="Agenda" />}>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.item.id}
        getItemType={(row) => row.item.kind}
        renderItem={({ item: row }) => <AgendaListRow {...row} />}
        ListHeaderComponent={RemindersBanner}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xl, paddingBottom: spacing.md },
});
