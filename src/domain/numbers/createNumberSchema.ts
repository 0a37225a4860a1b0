import { z } from 'zod';

import { type NumberUnit, parseNumberInput } from './parseNumberInput';

/** Parses typed text into a number in `unit`, or into null if the text is blank. */
export function createNumberSchema(unit: NumberUnit): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    const input = parseNumberInput(text, unit);
    if (input.status === 'valid') return input.value;
    if (input.status === 'empty') return null;
    context.addIssue(input.message);
    return z.NEVER;
  });
}
