import { type ReactElement } from 'react';

import { type BadgeProps } from '@/components/Badge';
import { type Metric, MetricCards } from '@/components/MetricCards';
import { findLboWarning } from '@/domain/deals/dealLbo';
import { MISSING_VALUE_TEXT } from '@/domain/deals/figure';
import { type LboResult } from '@/domain/lbo/calculateLbo';
import { formatIrr, formatMoic, formatMoney } from '@/domain/numbers/formatNumber';

const UNAVAILABLE_METRICS = ['IRR', 'MOIC'].map((label): Metric => ({
  label,
  value: MISSING_VALUE_TEXT,
  badge: { label: 'Check inputs', tone: 'warning' },
}));

function listMetrics(result: LboResult): Metric[] {
  const { irr, moic, years, sourcesAndUses } = result;
  const irrBadge: BadgeProps = findLboWarning(result)
    ? { label: 'See warning', tone: 'warning' }
    : { label: `Over ${years.length} years` };
  return [
    { label: 'IRR', value: formatIrr(irr), badge: irrBadge },
    {
      label: 'MOIC',
      value: formatMoic(moic),
      badge: { label: `On ${formatMoney(sourcesAndUses.entryEquity)}` },
    },
  ];
}

/** Without a `result` the cards keep their size, so that the field being edited does not move. */
export function LboReturns({ result }: { result?: LboResult }): ReactElement {
  return <MetricCards metrics={result ? listMetrics(result) : UNAVAILABLE_METRICS} />;
}
