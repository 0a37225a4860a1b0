import { saveRecords } from '@/database/records';
import { interviewEventTable, pipelineEntryTable } from '@/database/schema/pipelineTables';
import {
  createEventValues,
  EVENT_KINDS,
  type InterviewEvent,
} from '@/domain/events/interviewEvent';
import { type Firm } from '@/domain/firms/firm';
import {
  EMPTY_ENTRY_VALUES,
  getFirmEntryId,
  type PipelineEntry,
} from '@/domain/pipeline/pipelineEntry';
import { POSITION_STEP } from '@/domain/pipeline/position';
import { type Stage } from '@/domain/pipeline/stage';
import { pickItem, shuffleItems } from '@/domain/random/random';
import { bundledContent } from '@/services/content/bundledContent';

import { getSampleTime } from './getSampleTime';
import { type SampleOptions, type SeedContext } from './SeedContext';

/** A firm name of the maximum length. */
export const LONG_FIRM_NAME =
  'Example Ridge Lower Middle-Market Industrial Growth and Opportunities Partners X';

const USUAL_ENTRY_COUNT = 40;
const RANDOM_STAGES: Stage[] = [
  'target',
  'target',
  'reachedOut',
  'reachedOut',
  'headhunterCall',
  'firstRound',
  'modelingTest',
  'rejected',
];

/** The entries that screenshots and browser tests open by id. */
function getFixedEntries(now: number): Record<string, Partial<PipelineEntry>> {
  return {
    'audax-private-equity': {
      stage: 'superday',
      followUpAt: getSampleTime(now, 0, 16.5),
      notes: 'Lead with the dental roll-up. Ask how add-on work is split between associates.',
    },
    'bain-capital': { stage: 'superday', followUpAt: getSampleTime(now, 5, 9) },
    kkr: {
      stage: 'headhunterCall',
      followUpAt: getSampleTime(now, -2, 9),
      headhunterId: 'henkel-search-partners',
    },
    'advent-international': { stage: 'offer', followUpAt: null },
  };
}

export function buildEntries({ now, random, scale }: SampleOptions): PipelineEntry[] {
  const fixedEntries = getFixedEntries(now);
  const isFixed = (firm: Firm): boolean => firm.id in fixedEntries;
  const directory = bundledContent.firms();
  const firms = [
    ...directory.filter(isFixed),
    ...shuffleItems(
      directory.filter((firm) => !isFixed(firm)),
      random,
    ),
  ];

  const directoryEntries = firms.slice(0, USUAL_ENTRY_COUNT * scale - 1).map((firm, index) => ({
    ...EMPTY_ENTRY_VALUES,
    id: getFirmEntryId(firm.id),
    firmId: firm.id,
    firmName: firm.name,
    stage: pickItem(RANDOM_STAGES, random),
    position: index * POSITION_STEP,
    followUpAt: random() < 0.3 ? getSampleTime(now, 1 + Math.floor(random() * 20), 9) : null,
    ...fixedEntries[firm.id],
  }));
  const longNameEntry = {
    ...EMPTY_ENTRY_VALUES,
    id: 'long-name',
    firmName: LONG_FIRM_NAME,
    position: -POSITION_STEP,
  };
  return [...directoryEntries, longNameEntry];
}

function buildEvents({ now, random }: SeedContext, entries: PipelineEntry[]): InterviewEvent[] {
  function buildEvent(
    id: string,
    entryId: string,
    fields: Partial<InterviewEvent>,
  ): InterviewEvent {
    return { ...createEventValues(entryId, now), id, debrief: '', ...fields };
  }

  const randomEvents = entries
    .filter((entry) => entry.stage === 'firstRound')
    .map((entry, index) =>
      buildEvent(`event-${index}`, entry.id, {
        kind: pickItem(EVENT_KINDS.slice(0, 3), random),
        startsAt: getSampleTime(now, 2 + Math.floor(random() * 20), 8 + Math.floor(random() * 12)),
      }),
    );

  return [
    buildEvent('past-interview', 'firm-audax-private-equity', {
      startsAt: getSampleTime(now, -6, 18),
      contactIds: ['sample-contact'],
      debrief: 'Paper LBO went well. I was slow on why the add-ons deserve the platform multiple.',
    }),
    buildEvent('next-interview', 'firm-audax-private-equity', {
      startsAt: getSampleTime(now, 1, 9),
      durationMinutes: 180,
      location: 'Their office',
      contactIds: ['sample-contact'],
    }),
    buildEvent('overlapping-test', 'firm-bain-capital', {
      kind: 'modelingTest',
      startsAt: getSampleTime(now, 1, 11),
      durationMinutes: 90,
    }),
    buildEvent('offer-deadline', 'firm-advent-international', {
      kind: 'offerDeadline',
      startsAt: getSampleTime(now, 0, 21),
    }),
    ...randomEvents,
  ];
}

export async function seedPipeline(context: SeedContext): Promise<PipelineEntry[]> {
  const entries = buildEntries(context);
  await saveRecords(context, pipelineEntryTable, entries);
  await saveRecords(context, interviewEventTable, buildEvents(context, entries));
  return entries;
}
