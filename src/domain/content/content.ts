import { z } from 'zod';

import { caseStudySchema } from '@/domain/cases/caseStudy';
import { firmSchema } from '@/domain/firms/firm';
import { headhunterSchema } from '@/domain/firms/headhunter';
import { cardSchema } from '@/domain/flashcards/card';
import { paperLboSchema } from '@/domain/lbo/paperLbo';
import { lessonSchema, moduleSchema } from '@/domain/lessons/lesson';
import { questionSchema } from '@/domain/questions/question';

/** One whole version of the read-only content. Each key is one file in assets/content/. */
export const contentSchema = z.object({
  manifest: z.object({
    version: z.int().positive(),
    /** The date of the filings behind the firm directory. */
    directoryDate: z.iso.date(),
  }),
  questions: z.array(questionSchema).min(1),
  cards: z.array(cardSchema).min(1),
  modules: z.array(moduleSchema).min(1),
  lessons: z.array(lessonSchema).min(1),
  cases: z.array(caseStudySchema).min(1),
  paperLbos: z.array(paperLboSchema).min(1),
  firms: z.array(firmSchema).min(1),
  headhunters: z.array(headhunterSchema).min(1),
});
export type Content = z.infer<typeof contentSchema>;

/** Loads each part of the content on first use. Repeated calls return the same object. */
export type ContentSource = { [Key in keyof Content]: () => Content[Key] };
