import { useEffect, useEffectEvent } from 'react';

import { useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { hasLinkedRecord } from '@/database/repositories/agendaRepository';
import { type RecordLink } from '@/domain/agenda/agendaItem';

/** Calls `listener` with the record of each tapped reminder, or with null if that record is gone. */
export function useReminderTaps(listener: (link: RecordLink | null) => void): void {
  const { notifications } = useServices();
  const { database } = useDatabase();

  const handleTap = useEffectEvent(async (link: RecordLink) => {
    const hasRecord = await database.read((context) => hasLinkedRecord(context, link));
    listener(hasRecord ? link : null);
  });
  useEffect(() => notifications.subscribeToTaps((link) => void handleTap(link)), [notifications]);
}
