import { saveDeal } from '@/database/repositories/dealRepository';
import { type Deal } from '@/domain/deals/deal';

import { buildDeal } from './buildDeal';
import { renderApp } from './renderApp';

/** Launches the app at `path` with one stored deal, whose id is `deal`. */
export function renderAppWithDeal(path: string, fields: Partial<Deal> = {}) {
  return renderApp({ path, seed: (context) => saveDeal(context, buildDeal(fields)) });
}
