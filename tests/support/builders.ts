import { type Contact, EMPTY_CONTACT_VALUES } from '@/domain/contacts/contact';
import { type Outreach } from '@/domain/contacts/outreach';
import { createEventValues, type InterviewEvent } from '@/domain/events/interviewEvent';
import { type CardProgress } from '@/domain/flashcards/cardState';
import {
  EMPTY_ENTRY_VALUES,
  getFirmEntryId,
  type PipelineEntry,
} from '@/domain/pipeline/pipelineEntry';
import { bundledContent } from '@/services/content/bundledContent';

/** Parses a local time such as `2027-01-09T10:00` into epoch milliseconds. */
export function parseTime(localTime: string) {
  return new Date(localTime).getTime();
}

/** A Saturday. Every rendered test starts at this time unless it passes another. */
export const NOW = parseTime('2027-01-09T10:00');
export const TOMORROW = parseTime('2027-01-10T09:00');
export const YESTERDAY = parseTime('2027-01-08T09:00');

export const FIRST_CARD_ID = 'card-lbo-irr-2x-five-years';

export function buildPipelineEntry({
  firmId = 'kkr',
  ...fields
}: Partial<PipelineEntry> = {}): PipelineEntry {
  return {
    ...EMPTY_ENTRY_VALUES,
    id: firmId ? getFirmEntryId(firmId) : 'custom-entry',
    firmId,
    firmName: bundledContent.firms().find((firm) => firm.id === firmId)?.name ?? 'Example Ridge',
    position: 0,
    ...fields,
  };
}

export function buildContact(fields: Partial<Contact> = {}): Contact {
  return { ...EMPTY_CONTACT_VALUES, id: 'sam', name: 'Sam Sample', ...fields };
}

export function buildOutreach(fields: Partial<Outreach> = {}): Outreach {
  return {
    id: 'outreach',
    contactId: 'sam',
    pipelineEntryId: null,
    date: '2027-01-06',
    channel: 'email',
    summary: '',
    followUpAt: null,
    ...fields,
  };
}

export function buildEvent(fields: Partial<InterviewEvent> = {}): InterviewEvent {
  return {
    ...createEventValues('firm-kkr', NOW),
    id: 'event',
    startsAt: TOMORROW,
    debrief: '',
    ...fields,
  };
}

export function buildCardProgress(fields: Partial<CardProgress> = {}): CardProgress {
  return {
    id: FIRST_CARD_ID,
    ease: 2.5,
    intervalDays: 3,
    reps: 2,
    dueDate: '2027-01-09',
    lapses: 0,
    lastMissedOn: null,
    ...fields,
  };
}
