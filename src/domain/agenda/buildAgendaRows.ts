import { groupByKey } from '@/domain/collections/collections';

import { type AgendaItem } from './agendaItem';
import { getItemUrgency, URGENCIES, type Urgency } from './urgency';

export interface AgendaRow {
  item: AgendaItem;
  urgency: Urgency;
  /** The row's index within its urgency group, and the size of that group. */
  groupIndex: number;
  groupSize: number;
}

/** Orders `items`, which are sorted by time, into the groups overdue, today and upcoming. */
export function buildAgendaRows(items: readonly AgendaItem[], now: number): AgendaRow[] {
  const itemsByUrgency = groupByKey(items, (item) => getItemUrgency(item, now));
  return URGENCIES.flatMap((urgency) => {
    const group = itemsByUrgency.get(urgency) ?? [];
    return group.map((item, groupIndex) => ({
      item,
      urgency,
      groupIndex,
      groupSize: group.length,
    }));
  });
}
