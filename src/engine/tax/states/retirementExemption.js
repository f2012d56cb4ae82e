import { sumRetirementIncome } from '../income';

/** Returns `stateIncome` less all withdrawals, conversions and pensions, at any age. */
export function exemptRetirementIncome({ income, stateIncome }, recorder) {
  let remainingIncome = stateIncome;
  for (let personIndex = 0; personIndex < income.people.length; personIndex += 1) {
    const retirementIncome = sumRetirementIncome(income.people[personIndex]);
    recorder?.addLine('retirementExemption', -retirementIncome, { personIndex });
    remainingIncome -= retirementIncome;
  }
  return remainingIncome;
}
