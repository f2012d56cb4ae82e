import { createSimulation, findDepletionAfterEnd, simulateYear } from './simulation';

const RESERVE_SPENDING_MULTIPLE = 2;

const SIGNAL_BY_REASON = {
  depleted: 'red',
  lowReserve: 'yellow',
  depletedSoonAfter: 'yellow',
  funded: 'green',
};

export function getTotalTax(row) {
  return row.fedTax + (row.stateTax ?? 0) + row.penalty;
}

function getSignalReason(simulation, lastRow, depletionYear) {
  const { year: endYear, inflationFactor, netWorth: endingBalance } = lastRow;
  const annualSpending = simulation.assumptions.annualSpending * inflationFactor;
  const reserve = RESERVE_SPENDING_MULTIPLE * annualSpending;
  const figures = { endYear, inflationFactor, endingBalance, annualSpending, reserve };
  if (depletionYear !== null) return { code: 'depleted', depletionYear, ...figures };
  if (endingBalance < reserve) return { code: 'lowReserve', depletionYear, ...figures };
  const laterYear = findDepletionAfterEnd(simulation);
  const code = laterYear === null ? 'funded' : 'depletedSoonAfter';
  return { code, depletionYear: laterYear, ...figures };
}

/**
 * Projects a plan from `startYear` to its end. Amounts are future dollars.
 *
 * @param plan `{ startYear, household, people, accounts, scenario, cashFlows }`, and optionally
 *   `socialSecurityCut: { startYear, pct }`. It is not mutated.
 * @returns `{ years, signal, signalReason, depletionYear, lifetimeTax }`. `signalReason.code` is
 *   `depleted`, `lowReserve`, `depletedSoonAfter` or `funded`.
 */
export function calculateProjection(plan) {
  const simulation = createSimulation(plan);
  const years = [];
  let depletionYear = null;
  let lifetimeTax = 0;
  for (let year = plan.startYear; year <= simulation.timeline.endYear; year += 1) {
    const row = simulateYear(simulation, year);
    years.push(row);
    lifetimeTax += getTotalTax(row);
    if (depletionYear === null && row.shortfall > 0) depletionYear = year;
  }
  const signalReason = getSignalReason(simulation, years[years.length - 1], depletionYear);
  const signal = SIGNAL_BY_REASON[signalReason.code];
  return { years, signal, signalReason, depletionYear, lifetimeTax };
}
