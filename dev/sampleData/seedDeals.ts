import { type WriteContext } from '@/database/Database';
import { saveDeal } from '@/database/repositories/dealRepository';

/** Both deals are fictional. */
export async function seedDeals(context: WriteContext): Promise<void> {
  await saveDeal(context, {
    id: 'sample-deal',
    codeName: 'Project Falcon',
    industry: 'Specialty packaging',
    role: 'Sell-side analyst, built the model',
    revenue: 420,
    ebitda: 84,
    growth: 0.07,
    enterpriseValue: 882,
    debt: 462,
    thesis:
      'Sole supplier on most of its medical lines, where switching takes a year of requalification. Resin costs pass through, and a fragmented market leaves room for add-ons.',
    risks:
      'The top three customers are 38% of revenue, and the largest contract renews in year two. Two plants are near capacity.',
    verdict: 'yes',
    verdictReason: 'Up to 11x. The return works without multiple expansion.',
  });
  await saveDeal(context, {
    id: 'second-deal',
    codeName: 'Project Juniper',
    industry: 'Dental software',
    role: 'Buy-side analyst, ran the cohort analysis',
    revenue: 62.5,
    ebitda: -4,
    growth: 0.34,
    enterpriseValue: 440,
    debt: null,
    thesis: 'Net retention of 118%, with payments attached to only a fifth of practices.',
    risks: '',
    verdict: 'undecided',
    verdictReason: '',
  });
}
