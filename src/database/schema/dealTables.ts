import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { type Deal, type Verdict } from '@/domain/deals/deal';

/** Deals are confidential. Without `recordColumns`, the table cannot be passed to sync. */
export const dealTable = sqliteTable('deals', {
  id: text().primaryKey(),
  codeName: text().notNull(),
  industry: text().notNull(),
  role: text().notNull(),
  revenue: real(),
  ebitda: real(),
  growth: real(),
  enterpriseValue: real(),
  debt: real(),
  thesis: text().notNull(),
  risks: text().notNull(),
  verdict: text().$type<Verdict>().notNull(),
  verdictReason: text().notNull(),
  lboOverrides: text({ mode: 'json' }).$type<Deal['lboOverrides']>().notNull().default({}),
});
