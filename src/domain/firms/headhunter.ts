import { z } from 'zod';

import { contentIdSchema, contentTextSchema } from '@/domain/content/contentFields';
import { type SearchDocument } from '@/domain/search/createSearch';

export const headhunterSchema = z.object({
  id: contentIdSchema,
  name: contentTextSchema,
  aliases: z.array(contentTextSchema),
  region: contentTextSchema,
  coverage: z.array(contentTextSchema).min(1),
  /** Funds that candidates' guides name as clients. The sources are weak, and screens say so. */
  reportedClients: z.array(contentTextSchema),
  processNotes: contentTextSchema,
  tips: z.array(contentTextSchema).min(1),
});
export type Headhunter = z.infer<typeof headhunterSchema>;

export function getHeadhunterSearchDocument(headhunter: Headhunter): SearchDocument {
  return {
    title: [headhunter.name, ...headhunter.aliases].join(' '),
    details: [headhunter.region, ...headhunter.coverage, ...headhunter.reportedClients].join(' '),
  };
}
