import { calculateLbo, type LboResult } from '@/domain/lbo/calculateLbo';
import { type LboAssumptions } from '@/domain/lbo/lboAssumptions';
import { type ValueBridge } from '@/domain/lbo/model/valueBridge';
import { isPikTranche } from '@/domain/lbo/tranches';
import { formatChange, formatNumber } from '@/domain/numbers/formatNumber';
import { roundToDecimals } from '@/domain/numbers/rounding';

/** One bar of a waterfall chart, drawn from `start` to `end`, both in millions. */
export interface ValueBridgeBar {
  label: string;
  kind: 'total' | 'increase' | 'decrease' | 'unchanged';
  start: number;
  end: number;
  valueText: string;
}

interface ValueChange {
  label: string;
  amount: number;
}

/** A caller that already has the `result` of `assumptions` can pass it. */
export function buildValueBridgeBars(
  assumptions: LboAssumptions,
  result: LboResult = calculateLbo(assumptions),
): ValueBridgeBar[] {
  const { sourcesAndUses, valueBridge } = result;

  let runningTotal = sourcesAndUses.entryEquity;
  const bars = [buildTotalBar('Equity in', runningTotal)];
  for (const change of listValueChanges(assumptions, valueBridge)) {
    bars.push(buildChangeBar(change, runningTotal));
    runningTotal += change.amount;
  }
  bars.push(buildTotalBar(assumptions.dividendRecap ? 'Total out' : 'Equity out', runningTotal));
  return bars;
}

function listValueChanges(assumptions: LboAssumptions, valueBridge: ValueBridge): ValueChange[] {
  const optionalChanges = [
    { label: 'Dividend', amount: valueBridge.dividends },
    { label: 'Fees', amount: valueBridge.fees },
  ];
  return [
    { label: 'EBITDA', amount: valueBridge.ebitdaGrowth },
    { label: 'Multiple', amount: valueBridge.multipleChange },
    { label: getNetDebtLabel(assumptions), amount: valueBridge.netDebtReduction },
    ...optionalChanges.filter((change) => change.amount !== 0),
  ];
}

function getNetDebtLabel({ cashPolicy, tranches, dividendRecap }: LboAssumptions): string {
  if (dividendRecap || tranches.some(isPikTranche)) return 'Net debt';
  return cashPolicy === 'sweep' ? 'Paydown' : 'Cash build';
}

function buildTotalBar(label: string, total: number): ValueBridgeBar {
  return { label, kind: 'total', start: 0, end: total, valueText: formatNumber(total, 0) };
}

function buildChangeBar({ label, amount }: ValueChange, start: number): ValueBridgeBar {
  const roundedAmount = roundToDecimals(amount, 0);
  return {
    label,
    kind: getChangeKind(roundedAmount),
    start,
    end: start + amount,
    valueText: formatChange(roundedAmount, formatNumber),
  };
}

function getChangeKind(amount: number): ValueBridgeBar['kind'] {
  if (amount === 0) return 'unchanged';
  return amount > 0 ? 'increase' : 'decrease';
}
