import { z } from 'zod';

import { createNumberSchema } from '@/domain/numbers/createNumberSchema';
import { type NumberUnit } from '@/domain/numbers/parseNumberInput';
import { roundToDecimals } from '@/domain/numbers/rounding';

import { toDisplayedNumber } from './figure';

// Within these limits a number prints without an exponent, so its text parses again.
const MAX_DECIMAL_COUNT = 4;
const MAX_MAGNITUDE = 1_000_000;

/** Parses typed text into a figure, and an empty field into null. */
export function createFigureSchema(unit: NumberUnit): z.ZodType<number | null, string> {
  return createNumberSchema(unit).superRefine((value, context) => {
    const limitError = value === null ? null : findLimitError(value, unit);
    if (limitError !== null) context.addIssue(limitError);
  });
}

export function createRequiredFigureSchema(unit: NumberUnit): z.ZodType<number, string> {
  return createFigureSchema(unit).pipe(z.number('Enter a number.'));
}

function findLimitError(value: number, unit: NumberUnit): string | null {
  const number = toDisplayedNumber(value, unit);
  if (Math.abs(number) >= MAX_MAGNITUDE) {
    return unit === 'money' ? 'Enter it in millions: 450 for $450M.' : 'Enter a smaller number.';
  }
  const hasExcessDecimals = roundToDecimals(number, MAX_DECIMAL_COUNT) !== number;
  return hasExcessDecimals ? `Use ${MAX_DECIMAL_COUNT} decimals or fewer.` : null;
}

/** Returns the text that `createFigureSchema(unit)` parses back into `value`. */
export function formatFigureInput(value: number | null, unit: NumberUnit): string {
  if (value === null) return '';
  const number = toDisplayedNumber(value, unit);
  // Without its sign, 0.5 could also mean 50%.
  const needsPercentSign = unit === 'percent' && number !== 0 && Math.abs(number) < 1;
  return needsPercentSign ? `${number}%` : String(number);
}
