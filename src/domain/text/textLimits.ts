import { z } from 'zod';

import { formatNumber } from '@/domain/numbers/formatNumber';

const MAX_NAME_LENGTH = 80;
const MAX_LINE_LENGTH = 300;
const MAX_NOTE_LENGTH = 5000;
/** Sync concatenates notes that two devices wrote, so a stored note can exceed the typed limit. */
const MAX_MERGED_NOTE_LENGTH = 20_000;

/** Counts UTF-16 code units, as firestore.rules does. Zod's `max` counts code points. */
function limitLength(schema: z.ZodString, maximum: number): z.ZodString {
  return schema.superRefine((text, context) => {
    if (text.length <= maximum) return;
    const message = `Use ${formatNumber(maximum)} characters or fewer.`;
    context.addIssue({ code: 'too_big', origin: 'string', maximum, message });
  });
}

function createTextSchema(maxLength: number): z.ZodString {
  return limitLength(z.string().trim(), maxLength);
}

/** A required name of 1 to 80 characters after trimming. */
export function createNameSchema(emptyMessage: string): z.ZodString {
  return createTextSchema(MAX_NAME_LENGTH).min(1, emptyMessage);
}

/** An optional single line of text, such as a role or a location. */
export const lineSchema = createTextSchema(MAX_LINE_LENGTH);

/** A note as stored. The note field enforces the lower limit of `getNoteLimit` while typing. */
export const noteSchema = limitLength(z.string(), MAX_MERGED_NOTE_LENGTH);

/** Returns the length limit for editing `storedText`, so that a merged note stays editable. */
export function getNoteLimit(storedText: string): number {
  return storedText.length > MAX_NOTE_LENGTH ? MAX_MERGED_NOTE_LENGTH : MAX_NOTE_LENGTH;
}
