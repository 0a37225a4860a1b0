import { AppText } from '@/components/AppText';
import { type TextFieldProps } from '@/components/TextField';
import { type NumberUnit } from '@/domain/numbers/parseNumberInput';

const UNIT_LABELS: Record<NumberUnit, string> = { money: '$M', percent: '%', multiple: 'x' };

export function getFigureFieldProps(unit: NumberUnit): Omit<TextFieldProps, 'label'> {
  return {
    // The decimal pad has no minus sign and no percent sign.
    keyboardType: 'numbers-and-punctuation',
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    trailing: <AppText color="secondary">{UNIT_LABELS[unit]}</AppText>,
  };
}
