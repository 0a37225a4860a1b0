import { type LboResult } from '@/domain/lbo/calculateLbo';
import { type LboAssumptions } from '@/domain/lbo/lboAssumptions';
import { formatMoic, formatMoney, formatMultiple } from '@/domain/numbers/formatNumber';
import { isMultipleOf } from '@/domain/numbers/rounding';
import { joinSentences } from '@/domain/text/joinSentences';

import { type SolutionStep } from './solutionStep';

const DISPLAYED_MONEY_STEP = 0.1;

export function buildExitStep({ exitMultiple }: LboAssumptions, result: LboResult): SolutionStep {
  const { exitEbitda, enterpriseValue, netDebt, exitEquity } = result.exit;
  const isExact = [exitEbitda, netDebt].every((amount) =>
    isMultipleOf(amount, DISPLAYED_MONEY_STEP),
  );
  const moicPerTurn = exitEbitda / result.sourcesAndUses.entryEquity;

  return {
    id: 'exit',
    title: 'Value the exit',
    text: joinSentences([
      `${formatMoney(exitEbitda)} of EBITDA × ${formatMultiple(exitMultiple)} = ${formatMoney(enterpriseValue)}.`,
      `Less ${formatMoney(netDebt)} of net debt leaves **${formatMoney(exitEquity)} of exit equity**.`,
      !isExact && 'Figures are shown rounded and worked in full.',
    ]),
    shortcut: `Each turn of exit multiple is worth ${formatMoney(exitEbitda)}, or ${formatMoic(moicPerTurn)} of MOIC. Keep that ready for the follow-up.`,
  };
}
