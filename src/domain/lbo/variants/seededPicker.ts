import { createSeededRandom, pickItem } from '@/domain/random/random';

/** Returns one of `options`, each with equal probability. */
export type PickOption = (options: readonly [number, ...number[]]) => number;

export function createSeededPicker(seed: number): PickOption {
  const random = createSeededRandom(seed);
  return (options) => pickItem(options, random);
}
