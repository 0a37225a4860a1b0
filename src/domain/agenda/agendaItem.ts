import { type InterviewEvent } from '@/domain/events/interviewEvent';

interface AgendaItemBase {
  /** The id of the entry, outreach or event. */
  id: string;
  time: number;
  /** The firm's name, or the contact's for an outreach follow-up. */
  name: string;
}

export type FollowUp = AgendaItemBase &
  (
    | { kind: 'entry'; firmId: string | null }
    | { kind: 'outreach'; contactId: string; company: string }
  );

export interface AgendaEvent extends AgendaItemBase {
  kind: 'event';
  firmId: string | null;
  event: InterviewEvent;
}

export type AgendaItem = FollowUp | AgendaEvent;

export const RECORD_LINK_TYPES = ['entry', 'contact', 'event'] as const;

/** The record that a tap on an agenda item or its reminder opens. */
export interface RecordLink {
  type: (typeof RECORD_LINK_TYPES)[number];
  id: string;
}

export function getRecordLink(item: AgendaItem): RecordLink {
  return item.kind === 'outreach'
    ? { type: 'contact', id: item.contactId }
    : { type: item.kind, id: item.id };
}
