/** Fewer digits than a double holds, so that accumulated floating-point error is dropped. */
const SIGNIFICANT_DIGIT_COUNT = 12;

/** Returns the decimal that `value` approximates: 0.1 + 0.2 gives exactly 0.3. */
export function removeFloatError(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/** Rounds to a multiple of `step`. An exact half rounds away from zero despite floating point. */
export function roundToStep(value: number, step: number): number {
  const stepCount = Math.round(removeFloatError(Math.abs(value) / step));
  return removeFloatError(Math.sign(value) * stepCount * step);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return roundToStep(value, 10 ** -decimalCount);
}

export function isMultipleOf(value: number, step: number): boolean {
  return roundToStep(value, step) === removeFloatError(value);
}
