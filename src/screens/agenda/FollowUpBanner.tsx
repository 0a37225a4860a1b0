import { type ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { useCurrentTime } from '@/contexts/ClockContext';
import { getUrgency } from '@/domain/agenda/urgency';
import { formatDateTime } from '@/domain/dates/formatDate';

import { URGENCY_TONES } from './agendaBadges';
import { type FollowUpTarget, useFollowUpActions } from './useFollowUpActions';

/** A record's follow-up with Snooze and Done, or a row that sets one if `time` is null. */
export function FollowUpBanner({
  time,
  ...target
}: FollowUpTarget & { time: number | null }): ReactElement {
  const now = useCurrentTime();
  const { markDone, chooseTime } = useFollowUpActions(target);

  if (time === null) {
    return (
      <ListGroup>
        <ListItem
          icon="alarm-outline"
          title="Set a follow-up"
          onPress={() => chooseTime('Follow up')}
        />
      </ListGroup>
    );
  }

  const urgency = getUrgency(time, now);
  return (
    <Banner
      tone={URGENCY_TONES[urgency]}
      icon="alarm-outline"
      title={urgency === 'overdue' ? 'Follow-up overdue' : 'Follow up'}
      message={formatDateTime(time, now)}
      secondaryAction={{ label: 'Snooze', onPress: () => chooseTime('Snooze until') }}
      action={{ label: 'Done', onPress: markDone }}
    />
  );
}
