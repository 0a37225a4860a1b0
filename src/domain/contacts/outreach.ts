import { z } from 'zod';

import { createFollowUpSchema } from '@/domain/agenda/followUpTime';
import { toCalendarDay } from '@/domain/dates/calendarDay';
import { noteSchema } from '@/domain/text/textLimits';

export const CHANNELS = ['email', 'call', 'coffee', 'linkedin', 'other'] as const;
export type Channel = (typeof CHANNELS)[number];

export const CHANNEL_LABELS: Record<Channel, string> = {
  email: 'Email',
  call: 'Call',
  coffee: 'Coffee',
  linkedin: 'LinkedIn',
  other: 'Other',
};

export const outreachSchema = z.object({
  id: z.string(),
  contactId: z.string(),
  pipelineEntryId: z.string().nullable(),
  date: z.iso.date(),
  channel: z.enum(CHANNELS),
  summary: noteSchema,
  followUpAt: z.int().nullable(),
});
export type Outreach = z.infer<typeof outreachSchema>;
export type OutreachValues = Omit<Outreach, 'id'>;

export function createOutreachFormSchema(
  initialValues: OutreachValues,
  now: number,
): z.ZodType<OutreachValues, OutreachValues> {
  return outreachSchema.omit({ id: true }).extend({
    date: outreachSchema.shape.date.refine(
      (date) => date === initialValues.date || date <= toCalendarDay(now),
      'Choose today or earlier. To plan ahead, set a follow-up.',
    ),
    followUpAt: createFollowUpSchema(initialValues.followUpAt, now),
  });
}
