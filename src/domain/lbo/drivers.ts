import { formatMoney, formatPercent } from '@/domain/numbers/formatNumber';

import { type LboAssumptions } from './lboAssumptions';

/** An annual assumption that is either an amount or a fraction of a base. */
type Driver = LboAssumptions['revenueGrowth' | 'capex' | 'workingCapitalIncrease'];

/** Formats `driver` with the base that it applies to, such as "3% of revenue". */
export function describeDriver(driver: Driver): string {
  if ('revenueRatio' in driver) return `${formatDriver(driver)} of revenue`;
  if ('revenueChangeRatio' in driver) return `${formatDriver(driver)} of revenue change`;
  return `${formatDriver(driver)} a year`;
}

export function formatDriver(driver: Driver): string {
  if ('amount' in driver) return formatMoney(driver.amount);
  if ('rate' in driver) return formatPercent(driver.rate);
  return formatPercent('revenueRatio' in driver ? driver.revenueRatio : driver.revenueChangeRatio);
}
