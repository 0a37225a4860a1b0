import { z } from 'zod';

import { formatMultiple } from '@/domain/numbers/formatNumber';
import { type NumberUnit } from '@/domain/numbers/parseNumberInput';
import { removeFloatError } from '@/domain/numbers/rounding';

import { type LboInputs } from './deal';
import { formatFigure, roundFigure } from './figure';
import { createRequiredFigureSchema, formatFigureInput } from './figureInput';
import { type LboBasis } from './lboBasis';

export const HOLD_YEARS_OPTIONS = [3, 4, 5, 6, 7];

export const LBO_FIELD_NAMES = [
  'exitMultiple',
  'leverage',
  'growth',
  'exitMargin',
  'interestRate',
  'capexRatio',
] as const;
type LboFieldName = (typeof LBO_FIELD_NAMES)[number];

export type LboFormValues = Record<LboFieldName, string> & Pick<LboInputs, 'holdYears'>;

interface LboField {
  label: string;
  unit: NumberUnit;
  min: number;
  max: number;
}

export const LBO_FIELDS: Record<LboFieldName, LboField> = {
  exitMultiple: { label: 'Exit multiple', unit: 'multiple', min: 1, max: 100 },
  leverage: { label: 'Debt / EBITDA', unit: 'multiple', min: 0, max: 100 },
  growth: { label: 'Growth a year', unit: 'percent', min: -0.5, max: 1 },
  exitMargin: { label: 'Exit margin', unit: 'percent', min: 0.01, max: 1 },
  interestRate: { label: 'Interest rate', unit: 'percent', min: 0, max: 0.3 },
  capexRatio: { label: 'Capex / revenue', unit: 'percent', min: 0, max: 1 },
};

/** Parses a field into an override, or into undefined while it shows its rounded default. */
function createOverrideSchema(
  name: LboFieldName,
  { defaultInputs }: LboBasis,
): z.ZodType<number | undefined, string> {
  const { unit, min, max } = LBO_FIELDS[name];
  return createRequiredFigureSchema(unit)
    .transform((value) => (value === roundFigure(defaultInputs[name], unit) ? undefined : value))
    .refine(
      (value) => value === undefined || (value >= min && value <= max),
      `Enter ${formatFigure({ value: min, unit })} to ${formatFigure({ value: max, unit })}.`,
    );
}

/** Parses the form into the inputs that differ from `basis.defaultInputs`. */
export function createLboFormSchema(basis: LboBasis): z.ZodType<Partial<LboInputs>, LboFormValues> {
  return z
    .object({
      holdYears: z
        .number()
        .transform((years) => (years === basis.defaultInputs.holdYears ? undefined : years)),
      exitMultiple: createOverrideSchema('exitMultiple', basis),
      leverage: createOverrideSchema('leverage', basis).refine(
        (leverage) => leverage === undefined || leverage < removeFloatError(basis.entryMultiple),
        `Enter less than the ${formatMultiple(basis.entryMultiple)} price.`,
      ),
      growth: createOverrideSchema('growth', basis),
      exitMargin: createOverrideSchema('exitMargin', basis),
      interestRate: createOverrideSchema('interestRate', basis),
      capexRatio: createOverrideSchema('capexRatio', basis),
    })
    .transform((inputs) =>
      Object.fromEntries(Object.entries(inputs).filter(([, value]) => value !== undefined)),
    );
}

export function toLboFormValues(
  { defaultInputs }: LboBasis,
  overrides: Partial<LboInputs>,
): LboFormValues {
  function formatField(name: LboFieldName): string {
    const { unit } = LBO_FIELDS[name];
    return formatFigureInput(overrides[name] ?? roundFigure(defaultInputs[name], unit), unit);
  }

  return {
    holdYears: overrides.holdYears ?? defaultInputs.holdYears,
    exitMultiple: formatField('exitMultiple'),
    leverage: formatField('leverage'),
    growth: formatField('growth'),
    exitMargin: formatField('exitMargin'),
    interestRate: formatField('interestRate'),
    capexRatio: formatField('capexRatio'),
  };
}
