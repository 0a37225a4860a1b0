import { type BadgeProps } from '@/components/Badge';
import { type IconName } from '@/components/Icon';
import { getUrgency, type Urgency } from '@/domain/agenda/urgency';
import { formatDate, formatDateTime } from '@/domain/dates/formatDate';
import { type EventTiming, formatCountdown } from '@/domain/events/eventTiming';
import { EVENT_KIND_LABELS, type EventKind } from '@/domain/events/interviewEvent';
import { type Tone } from '@/theme/colors';

export const URGENCY_TONES: Record<Urgency, Tone> = {
  overdue: 'danger',
  today: 'warning',
  upcoming: 'neutral',
};

export const EVENT_ICONS: Record<EventKind, IconName> = {
  coffeeChat: 'cafe-outline',
  interview: 'chatbubbles-outline',
  modelingTest: 'calculator-outline',
  offerDeadline: 'hourglass-outline',
};

export function getFollowUpBadge(time: number, now: number): BadgeProps {
  const urgency = getUrgency(time, now);
  const label =
    urgency === 'overdue' ? `Overdue · ${formatDate(time, now)}` : formatDateTime(time, now);
  return { label, tone: URGENCY_TONES[urgency], icon: 'alarm-outline' };
}

export function getEventBadge({ kind, startsAt }: EventTiming, now: number): BadgeProps {
  const icon = EVENT_ICONS[kind];
  if (kind === 'offerDeadline')
    return { label: `Offer · ${formatCountdown(startsAt, now)}`, tone: 'danger', icon };
  return {
    label: `${EVENT_KIND_LABELS[kind]} · ${formatDateTime(startsAt, now)}`,
    tone: 'info',
    icon,
  };
}
