import { useCurrentTime } from '@/contexts/ClockContext';
import { useReminders } from '@/contexts/RemindersContext';
import { useSheet } from '@/contexts/SheetContext';
import { useToast } from '@/contexts/ToastContext';
import { type FollowUp } from '@/domain/agenda/agendaItem';
import { getPresetTime, listPresetTimes, PAST_TIME_MESSAGE } from '@/domain/agenda/followUpTime';
import { formatDateTime, formatLongDate, formatTime } from '@/domain/dates/formatDate';
import { useSetFollowUpTime } from '@/hooks/useAgenda';
import { useDatePicker } from '@/hooks/useDatePicker';

export type FollowUpTarget = Pick<FollowUp, 'kind' | 'id' | 'name'>;

interface FollowUpActions {
  markDone: () => Promise<void>;
  /** Asks for a time, in a sheet with `title`, and moves the follow-up to it. */
  chooseTime: (title: string) => Promise<void>;
}

export function useFollowUpActions({ kind, id, name }: FollowUpTarget): FollowUpActions {
  const now = useCurrentTime();
  const setFollowUpTime = useSetFollowUpTime();
  const { requestPermission } = useReminders();
  const { showActionSheet } = useSheet();
  const pickTime = useDatePicker();
  const showToast = useToast();

  async function promptForTime(title: string): Promise<number | null> {
    const presets = listPresetTimes(now).map((preset) => ({
      ...preset,
      subtitle: `${formatLongDate(preset.value)}, ${formatTime(preset.value)}`,
    }));
    const choice = await showActionSheet<number | 'picker'>({
      title,
      subtitle: name,
      options: [...presets, { value: 'picker', label: 'Choose a date and time' }],
    });
    return choice === 'picker'
      ? pickTime({ title, mode: 'datetime', initialTime: getPresetTime(1, now) })
      : choice;
  }

  return {
    async markDone() {
      const { isSaved } = await setFollowUpTime({ kind, id, followUpAt: null });
      if (isSaved) showToast('Follow-up done', 'success');
    },
    async chooseTime(title) {
      const followUpAt = await promptForTime(title);
      if (followUpAt === null) return;
      if (followUpAt <= Date.now()) {
        showToast(PAST_TIME_MESSAGE, 'danger');
      } else if ((await setFollowUpTime({ kind, id, followUpAt })).isSaved) {
        showToast(`Next follow-up: ${formatDateTime(followUpAt, now)}`, 'success');
        await requestPermission();
      }
    },
  };
}
