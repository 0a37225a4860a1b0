import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { z } from 'zod';

import { type Stage } from '@/domain/pipeline/stage';
import { lineSchema, noteSchema } from '@/domain/text/textLimits';

export const EVENT_KINDS = ['coffeeChat', 'interview', 'modelingTest', 'offerDeadline'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export const EVENT_KIND_LABELS: Record<EventKind, string> = {
  coffeeChat: 'Coffee chat',
  interview: 'Interview',
  modelingTest: 'Modeling test',
  offerDeadline: 'Offer deadline',
};

export const MAX_EVENT_CONTACT_COUNT = 50;

export const interviewEventSchema = z.object({
  id: z.string(),
  pipelineEntryId: z.string(),
  kind: z.enum(EVENT_KINDS),
  /** May be in the past: a candidate often logs an interview after it. */
  startsAt: z.int(),
  durationMinutes: z.int().positive().nullable(),
  location: lineSchema,
  contactIds: z
    .array(z.string())
    .max(MAX_EVENT_CONTACT_COUNT, `Choose ${MAX_EVENT_CONTACT_COUNT} people or fewer.`),
  debrief: noteSchema,
});
export type InterviewEvent = z.infer<typeof interviewEventSchema>;

/** The debrief is not part of the form: it saves as it is typed on the event's screen. */
export const eventFormSchema = interviewEventSchema.omit({ id: true, debrief: true });
export type InterviewEventValues = z.infer<typeof eventFormSchema>;

export function getDefaultEventKind(stage: Stage): EventKind {
  if (stage === 'offer') return 'offerDeadline';
  return stage === 'modelingTest' ? 'modelingTest' : 'interview';
}

/** A new event starts as an interview at the next full hour. */
export function createEventValues(pipelineEntryId: string, now: number): InterviewEventValues {
  return {
    pipelineEntryId,
    kind: 'interview',
    startsAt: addHours(startOfHour(now), 1).getTime(),
    durationMinutes: null,
    location: '',
    contactIds: [],
  };
}
