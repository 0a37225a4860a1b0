import { type Deal, EMPTY_DEAL_VALUES } from '@/domain/deals/deal';

/** A deal with a 20% margin, a 10.0x multiple and 5.0x leverage. Store it with `saveDeal`. */
export function buildDeal(fields: Partial<Deal> = {}): Deal {
  return {
    ...EMPTY_DEAL_VALUES,
    id: 'deal',
    codeName: 'Project Falcon',
    industry: 'Packaging',
    revenue: 500,
    ebitda: 100,
    growth: 0.1,
    enterpriseValue: 1000,
    debt: 500,
    lboOverrides: {},
    ...fields,
  };
}
