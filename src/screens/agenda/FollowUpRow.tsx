import { type ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { FirmLogo } from '@/components/FirmLogo';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { ListItem } from '@/components/ListItem';
import { useCurrentTime } from '@/contexts/ClockContext';
import { type FollowUp, getRecordLink } from '@/domain/agenda/agendaItem';
import { formatDateTime } from '@/domain/dates/formatDate';
import { joinDetails } from '@/domain/text/joinDetails';
import { useOpenRecord } from '@/navigation/useOpenRecord';

import { useFollowUpActions } from './useFollowUpActions';

const IMAGE_SIZE = 40;

export function FollowUpRow({ followUp }: { followUp: FollowUp }): ReactElement {
  const now = useCurrentTime();
  const openRecord = useOpenRecord();
  const { markDone, chooseTime } = useFollowUpActions(followUp);
  const { name, time } = followUp;

  return (
    <Row gap="xs">
      <Column isFlexible>
        <ListItem
          title={name}
          subtitle={joinDetails(
            formatDateTime(time, now),
            followUp.kind === 'outreach' && followUp.company,
          )}
          maxLineCount={3}
          leading={
            followUp.kind === 'entry' ? (
              <FirmLogo name={name} firmId={followUp.firmId} size={IMAGE_SIZE} />
            ) : (
              <Avatar name={name} size={IMAGE_SIZE} />
            )
          }
          trailingIcon={null}
          onPress={() => openRecord(getRecordLink(followUp))}
        />
      </Column>
      <IconButton
        variant="plain"
        icon="time-outline"
        label={`Snooze ${name}`}
        onPress={() => chooseTime('Snooze until')}
      />
      <IconButton icon="checkmark" label={`Done with ${name}`} onPress={markDone} />
    </Row>
  );
}
