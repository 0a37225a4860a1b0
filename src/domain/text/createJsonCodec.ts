import { z } from 'zod';

/** Converts between JSON text and a value of `valueSchema`. Malformed JSON is a validation issue. */
export function createJsonCodec<Schema extends z.ZodType>(
  textSchema: z.ZodString,
  valueSchema: Schema,
): z.ZodCodec<z.ZodString, Schema> {
  return z.codec(textSchema, valueSchema, {
    encode: (value) => JSON.stringify(value),
    decode: (text, context) => {
      try {
        return JSON.parse(text);
      } catch {
        context.issues.push({ code: 'invalid_format', format: 'json', input: text });
        return z.NEVER;
      }
    },
  });
}
