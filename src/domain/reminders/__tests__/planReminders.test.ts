import { type AgendaItem } from '@/domain/agenda/agendaItem';
import { NOW, TOMORROW, YESTERDAY } from '@tests/support/builders';

import { planReminders } from '../planReminders';
import { buildReminder } from '../reminder';

function buildFollowUp(time: number, id = 'kkr'): AgendaItem {
  return { kind: 'entry', id, time, name: 'KKR', firmId: 'kkr' };
}

function planChanges(items: AgendaItem[], scheduledItems: AgendaItem[], isDiscreet = false) {
  const scheduledReminders = scheduledItems.map((item) => buildReminder(item, false));
  return planReminders({ items, scheduledReminders, isDiscreet, now: NOW });
}

it('changes nothing when the scheduled reminders are current', () => {
  const items = [buildFollowUp(TOMORROW)];

  expect(planChanges(items, items)).toEqual({ idsToCancel: [], remindersToSchedule: [] });
});

it('replaces a reminder whose follow-up moved', () => {
  const plan = planChanges([buildFollowUp(TOMORROW)], [buildFollowUp(TOMORROW + 60_000)]);

  expect(plan.remindersToSchedule).toMatchObject([{ id: 'entry:kkr', time: TOMORROW }]);
});

it('schedules nothing for an overdue follow-up', () => {
  expect(planChanges([buildFollowUp(YESTERDAY)], []).remindersToSchedule).toEqual([]);
});

it('keeps a late reminder whose follow-up is unchanged', () => {
  const items = [buildFollowUp(NOW - 60_000)];

  expect(planChanges(items, items).idsToCancel).toEqual([]);
});

it('cancels a late reminder that names a firm once reminders are discreet', () => {
  const items = [buildFollowUp(NOW - 60_000)];

  expect(planChanges(items, items, true).idsToCancel).toEqual(['entry:kkr']);
});

it('cancels the latest of 60 reminders when an earlier one is added', () => {
  const items = Array.from({ length: 60 }, (_, index) =>
    buildFollowUp(TOMORROW + index, `${index}`),
  );

  expect(planChanges([buildFollowUp(NOW + 1), ...items], items).idsToCancel).toEqual(['entry:59']);
});
