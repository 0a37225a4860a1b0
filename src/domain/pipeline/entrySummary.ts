import { type PipelineEntry } from './pipelineEntry';

/** What a pipeline card shows of an entry. */
export interface EntrySummary extends Pick<
  PipelineEntry,
  'id' | 'firmId' | 'firmName' | 'stage' | 'followUpAt'
> {
  contactCount: number;
}
