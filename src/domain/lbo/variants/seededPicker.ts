const UINT32_RANGE = 2 ** 32;

/** Returns one of `options`, each with equal probability. */
export type PickOption = (options: readonly [number, ...number[]]) => number;

/** Creates a picker whose sequence depends only on the low 32 bits of the integer `seed`. */
export function createSeededPicker(seed: number): PickOption {
  if (!Number.isInteger(seed)) {
    throw new RangeError(`seed must be an integer, received ${seed}`);
  }
  let state = seed >>> 0;

  /** Mulberry32: returns a fraction in [0, 1). */
  function generateFraction(): number {
    state = (state + 0x6d2b79f5) >>> 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / UINT32_RANGE;
  }

  return (options) => options[Math.floor(generateFraction() * options.length)] ?? options[0];
}
