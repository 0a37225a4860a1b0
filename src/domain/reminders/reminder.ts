import { millisecondsInHour } from 'date-fns/constants';

import { type AgendaItem, getRecordLink, type RecordLink } from '@/domain/agenda/agendaItem';
import { EVENT_KIND_LABELS } from '@/domain/events/interviewEvent';
import { joinDetails } from '@/domain/text/joinDetails';

export interface Reminder {
  /** The notification identifier. It derives from the record id and is never stored or synced. */
  id: string;
  time: number;
  title: string;
  body: string;
  link: RecordLink;
}

type ReminderText = Pick<Reminder, 'title' | 'body'>;

function getDetailedText(item: AgendaItem): ReminderText {
  switch (item.kind) {
    case 'entry':
      return { title: `Follow up with ${item.name}`, body: 'Tap to see your notes and contacts.' };
    case 'outreach':
      return {
        title: `Follow up with ${item.name}`,
        body: item.company || 'Tap to see your last conversation.',
      };
    case 'event':
      return {
        title: `${EVENT_KIND_LABELS[item.event.kind]} in one hour`,
        body: joinDetails(item.name, item.event.location),
      };
  }
}

function getDiscreetText(item: AgendaItem): ReminderText {
  const body =
    item.kind === 'event' ? 'You have something in one hour.' : 'You have something due.';
  return { title: 'Reminder', body };
}

/** A follow-up's reminder fires at its time, and an event's one hour ahead. */
export function buildReminder(item: AgendaItem, isDiscreet: boolean): Reminder {
  return {
    id: `${item.kind}:${item.id}`,
    time: item.kind === 'event' ? item.time - millisecondsInHour : item.time,
    ...(isDiscreet ? getDiscreetText(item) : getDetailedText(item)),
    link: getRecordLink(item),
  };
}
