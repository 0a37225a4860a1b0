import { type LboProblem } from '@/domain/lbo/lboProblem';
import { getLboProblem, type PaperLbo } from '@/domain/lbo/paperLbo';

import { adaptTask } from './adaptTask';
import { isPlausibleDeal } from './isPlausibleDeal';
import { sampleAssumptions } from './sampleAssumptions';
import { createSeededPicker } from './seededPicker';

const MAX_SAMPLE_COUNT = 1000;

/** Returns the problem of `paperLbo` with new numbers. An integer `seed` determines the result. */
export function generateVariant(paperLbo: PaperLbo, seed: number): LboProblem {
  const pickOption = createSeededPicker(seed);

  for (let sampleCount = 0; sampleCount < MAX_SAMPLE_COUNT; sampleCount += 1) {
    const assumptions = sampleAssumptions(paperLbo.assumptions, pickOption);
    if (!isPlausibleDeal(assumptions)) continue;
    const task = adaptTask(paperLbo.task, assumptions, pickOption);
    if (task) return { ...getLboProblem(paperLbo), assumptions, task };
  }
  throw new Error(
    `No plausible variant of ${paperLbo.id} in ${MAX_SAMPLE_COUNT} samples with seed ${seed}`,
  );
}
