import { existsSync } from 'node:fs';
import { z } from 'zod';

import { type Firm, FIRM_CATEGORIES, type FirmCategory, firmSchema } from '@/domain/firms/firm';

import { readJsonFile } from './readContentFile';

const authoredFirmsSchema = z.array(
  firmSchema
    .omit({ category: true, logoAsset: true })
    .partial({ recruitingTiming: true })
    .extend({ source: z.string().min(1) }),
);

const typicalTimingSchema = z.object({
  unitedStates: z.record(z.enum(FIRM_CATEGORIES), z.string()),
  unitedKingdom: z.string(),
  elsewhere: z.string(),
});

function getTypicalTiming(
  timing: z.infer<typeof typicalTimingSchema>,
  category: FirmCategory,
  hqCountry: string,
): string {
  if (hqCountry === 'United States') return timing.unitedStates[category];
  return hqCountry === 'United Kingdom' ? timing.unitedKingdom : timing.elsewhere;
}

/** Builds the directory in category order, and by name within a category. */
export function buildFirms(): Firm[] {
  const timing = readJsonFile('content/recruiting-timing.json', typicalTimingSchema);

  return FIRM_CATEGORIES.flatMap((category) => {
    const fileName = category.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    return readJsonFile(`content/firms/${fileName}.json`, authoredFirmsSchema)
      .sort((first, second) => first.name.localeCompare(second.name, 'en'))
      .map(({ source, ...firm }) => ({
        ...firm,
        category,
        recruitingTiming:
          firm.recruitingTiming ?? getTypicalTiming(timing, category, firm.hqCountry),
        logoAsset: existsSync(`assets/logos/${firm.id}.png`) ? `${firm.id}.png` : '',
      }));
  });
}
