import { type WriteContext } from '@/database/Database';
import { type RandomSource } from '@/domain/random/random';

export interface SampleOptions {
  now: number;
  random: RandomSource;
  /** 1 for usual data and 10 for large data. */
  scale: number;
}

export type SeedContext = WriteContext & SampleOptions;
