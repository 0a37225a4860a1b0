import { removeFloatError } from './rounding';

export type NumberUnit = 'money' | 'percent' | 'multiple';

type ParsedNumberInput =
  | { status: 'valid'; value: number }
  | { status: 'empty' }
  | { status: 'invalid' | 'ambiguous'; message: string };

interface NumberParts {
  isNegative: boolean;
  hasCurrencySymbol: boolean;
  digits: string;
  suffix: string;
}

/** The accepted suffixes of each unit, with the factor that converts to the domain's unit. */
const SUFFIX_FACTORS: Record<NumberUnit, Record<string, number>> = {
  money: { '': 1, m: 1, mm: 1, b: 1000, bn: 1000 },
  percent: { '': 0.01, '%': 0.01 },
  multiple: { '': 1, x: 1, '×': 1 },
};

const INVALID_MESSAGES: Record<NumberUnit, string> = {
  money: 'Enter an amount in millions, like 450.',
  percent: 'Enter a percentage, like 12.5.',
  multiple: 'Enter a multiple, like 1.5.',
};

/** Captures the sign and currency symbol, the digits with their separators, and the suffix. */
const NUMBER_PARTS = /^([+-]?\$?|\$[+-])\s*([\d.,]{1,15})\s*([a-z%×]{0,2})$/;
const TYPOGRAPHIC_MINUS = /[−–]/;
const UNGROUPED_DIGITS = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_DIGITS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

/**
 * Parses typed text into the domain's unit: millions for money, a fraction for a percentage.
 * Text with two plausible values is reported as ambiguous. Each `message` is for the candidate.
 */
export function parseNumberInput(text: string, unit: NumberUnit): ParsedNumberInput {
  if (text.trim() === '') return { status: 'empty' };

  const invalidResult = { status: 'invalid', message: INVALID_MESSAGES[unit] } as const;
  const parts = splitNumberParts(text);
  if (!parts || (parts.hasCurrencySymbol && unit !== 'money')) return invalidResult;

  const factor = SUFFIX_FACTORS[unit][parts.suffix];
  const magnitude = parseMagnitude(parts.digits, unit === 'money' && factor === 1);
  if (factor === undefined || magnitude === null) return invalidResult;
  const number = parts.isNegative ? -magnitude : magnitude;
  if (unit === 'percent' && parts.suffix === '' && number !== 0 && Math.abs(number) < 1) {
    const percent = removeFloatError(number * 100);
    return { status: 'ambiguous', message: `Type ${percent} for ${percent}%, or add a % sign.` };
  }
  return { status: 'valid', value: removeFloatError(number * factor) };
}

function splitNumberParts(text: string): NumberParts | null {
  const match = NUMBER_PARTS.exec(text.trim().toLowerCase().replace(TYPOGRAPHIC_MINUS, '-'));
  if (!match) return null;
  const [, prefix = '', digits = '', suffix = ''] = match;
  return {
    isNegative: prefix.includes('-'),
    hasCurrencySymbol: prefix.includes('$'),
    digits,
    suffix,
  };
}

/** In millions, `1,237` is grouped as the app prints it. Any other comma is a decimal separator. */
function parseMagnitude(digits: string, isInMillions: boolean): number | null {
  if (isInMillions && GROUPED_DIGITS.test(digits)) return Number(digits.replace(/,/g, ''));
  return UNGROUPED_DIGITS.test(digits) ? Number(digits.replace(',', '.')) : null;
}
