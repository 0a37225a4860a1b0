import { z } from 'zod';

import { noteSchema } from '@/domain/text/textLimits';

/** The kinds of content on which the candidate can write a private note. */
export type NoteSubject = 'question' | 'case';

/** A private note. `id` is the id of the question or case. */
export const contentNoteSchema = z.object({ id: z.string(), notes: noteSchema });
