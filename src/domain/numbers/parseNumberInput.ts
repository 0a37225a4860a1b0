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
  if (text.trim() === '') {
    return { status: 'empty' };
  }

  const invalidResult = { status: 'invalid', message: INVALID_MESSAGES[unit] } as const;
  const parts = splitNumberParts(text);
  if (!parts || (parts.hasCurrencySymbol && unit !== 'money')) {
    return invalidResult;
  }

  const factor = SUFFIX_FACTORS[unit][parts.suffix];
  const [number, alternative] = listInterpretations(parts, unit);
  if (factor === undefined || number === undefined) {
    return invalidResult;
  }
  if (alternative !== undefined) {
    return { status: 'ambiguous', message: `Type ${number} or ${alternative}, without the comma.` };
  }
  if (unit === 'percent' && parts.suffix === '' && number !== 0 && Math.abs(number) < 1) {
    const percent = removeFloatError(number * 100);
    return { status: 'ambiguous', message: `Type ${percent} for ${percent}%, or add a % sign.` };
  }
  return { status: 'valid', value: removeFloatError(number * factor) };
}

function splitNumberParts(text: string): NumberParts | null {
  const match = NUMBER_PARTS.exec(text.trim().toLowerCase().replace(TYPOGRAPHIC_MINUS, '-'));
  if (!match) {
    return null;
  }
  const [, prefix = '', digits = '', suffix = ''] = match;
  return {
    isNegative: prefix.includes('-'),
    hasCurrencySymbol: prefix.includes('$'),
    digits,
    suffix,
  };
}

/** A comma is a decimal separator or, in money only, a thousands separator. */
function listInterpretations(parts: NumberParts, unit: NumberUnit): number[] {
  const { digits, hasCurrencySymbol, isNegative } = parts;
  const isGrouped = unit === 'money' && GROUPED_DIGITS.test(digits);
  // The app itself prints `$1,237M`, so that notation has one meaning.
  const isAppNotation = isGrouped && hasCurrencySymbol;

  const magnitudes: number[] = [];
  if (isGrouped) {
    magnitudes.push(Number(digits.replace(/,/g, '')));
  }
  if (UNGROUPED_DIGITS.test(digits) && !isAppNotation) {
    magnitudes.push(Number(digits.replace(',', '.')));
  }
  return magnitudes.map((magnitude) => (isNegative ? -magnitude : magnitude));
}
