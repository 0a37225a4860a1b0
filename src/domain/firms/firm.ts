import { z } from 'zod';

import { moveMatchesFirst } from '@/domain/collections/collections';
import { contentIdSchema, contentTextSchema } from '@/domain/content/contentFields';
import { type SearchDocument } from '@/domain/search/createSearch';

export const FIRM_CATEGORIES = [
  'megafund',
  'largeCap',
  'middleMarket',
  'growth',
  'credit',
  'infrastructure',
  'secondaries',
] as const;
export type FirmCategory = (typeof FIRM_CATEGORIES)[number];

export const FIRM_CATEGORY_LABELS: Record<FirmCategory, string> = {
  megafund: 'Megafund',
  largeCap: 'Large-cap',
  middleMarket: 'Middle-market',
  growth: 'Growth',
  credit: 'Credit',
  infrastructure: 'Infrastructure',
  secondaries: 'Secondaries',
};

const UNREPORTED_AUM = 'Not reported';

const CITY_ABBREVIATIONS: Record<string, string> = {
  'New York': 'NYC',
  'San Francisco': 'SF',
  'Los Angeles': 'LA',
};

export const firmSchema = z.object({
  id: contentIdSchema,
  name: contentTextSchema,
  aliases: z.array(contentTextSchema),
  category: z.enum(FIRM_CATEGORIES),
  hqCity: contentTextSchema,
  hqCountry: contentTextSchema,
  aumBand: z.enum(['Under $2B', '$2–10B', '$10–50B', '$50B+', UNREPORTED_AUM]),
  strategies: z.array(contentTextSchema).min(1),
  description: contentTextSchema,
  recruitingTiming: contentTextSchema,
  /** The file name under assets/logos/, or an empty string when the firm has a monogram. */
  logoAsset: z.string(),
});
export type Firm = z.infer<typeof firmSchema>;

/** Formats the category with the AUM band, if one is reported: `Megafund · $50B+`. */
export function formatFirmCaption({ category, aumBand }: Firm): string {
  const label = FIRM_CATEGORY_LABELS[category];
  return aumBand === UNREPORTED_AUM ? label : `${label} · ${aumBand}`;
}

export function getFirmNameDocument(firm: Firm): SearchDocument {
  return { title: [firm.name, ...firm.aliases].join(' ') };
}

export function getFirmSearchDocument(firm: Firm): SearchDocument {
  const { hqCity, category, strategies } = firm;
  const details = [
    hqCity,
    CITY_ABBREVIATIONS[hqCity],
    FIRM_CATEGORY_LABELS[category],
    ...strategies,
  ];
  return { ...getFirmNameDocument(firm), details: details.join(' ') };
}

export function sortTargetsFirst(
  firms: readonly Firm[],
  targetCategories: readonly FirmCategory[],
): Firm[] {
  return moveMatchesFirst(firms, (firm) => targetCategories.includes(firm.category));
}
