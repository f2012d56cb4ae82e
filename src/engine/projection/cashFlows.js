import { isHolderInPlan } from '../../../functions/shared/holders.js';

/** Copies the plan's dated income and expenses, with a default for each absent field. */
export function createCashFlows(records, { people, firstDeath, startYear }) {
  return records
    .filter((record) => isHolderInPlan(record, people))
    .map((record) => {
      const isHolderFirstToDie =
        firstDeath !== null && record.holderId === people[firstDeath.personIndex].id;
      return {
        id: record.id,
        type: record.type,
        holderId: record.holderId ?? null,
        annualAmount: record.annualAmount,
        startYear: record.startYear ?? startYear,
        endYear: record.endYear ?? Infinity,
        isInflationAdjusted: record.isInflationAdjusted ?? true,
        // An expense outlives its holder, so only income is reduced to the survivor's share.
        holderDeathYear:
          isHolderFirstToDie && record.type !== 'expense' ? firstDeath.year : Infinity,
        survivorShare: (record.survivorPct ?? 0) / 100,
      };
    });
}

/** Returns the amount of `cashFlow` in `year`, in that year's dollars. */
export function getCashFlowAmount(cashFlow, year, inflationFactor) {
  if (year < cashFlow.startYear || year > cashFlow.endYear) return 0;
  const amount = cashFlow.annualAmount * (cashFlow.isInflationAdjusted ? inflationFactor : 1);
  return year > cashFlow.holderDeathYear ? amount * cashFlow.survivorShare : amount;
}

/** Adds taxable income to its holder's `income`. Joint or inherited income is split equally. */
function addTaxableIncome(holders, holderId, field, amount) {
  const namedHolder = holders.find(({ person }) => person.id === holderId);
  const recipients = namedHolder ? [namedHolder] : holders;
  for (const { income } of recipients) income[field] += amount / recipients.length;
}

/** Adds the year's taxable cash flows to the holders' `income`, and returns the totals by type. */
export function addCashFlows({ cashFlows, holders }, year, inflationFactor) {
  const totals = { pension: 0, taxableIncome: 0, taxFreeIncome: 0, expense: 0 };
  for (let index = 0; index < cashFlows.length; index += 1) {
    const cashFlow = cashFlows[index];
    const amount = getCashFlowAmount(cashFlow, year, inflationFactor);
    if (amount === 0) continue;
    const { type, holderId } = cashFlow;
    totals[type] += amount;
    if (type === 'pension') addTaxableIncome(holders, holderId, 'pension', amount);
    if (type === 'taxableIncome') addTaxableIncome(holders, holderId, 'otherIncome', amount);
  }
  return totals;
}
