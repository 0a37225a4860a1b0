import { removeFloatError } from './rounding';

/** Inclusive despite floating point: 2.6 is within 0.1 of 2.5. */
export function isWithinTolerance(actual: number, expected: number, tolerance: number): boolean {
  return removeFloatError(Math.abs(actual - expected)) <= removeFloatError(tolerance);
}
