import { getRmdDivisor } from '../lifeTables';
import { calculatePayrollTax, calculateTaxes } from '../tax';
import { createWageIncome } from '../tax/income';

export const NO_PAY = {
  wages: 0,
  payrollTax: 0,
  wageTax: 0,
  takeHomePay: 0,
  unfundedContributions: 0,
};

/**
 * Returns the year's input to `calculateTaxes` with wages only, and sets each holder's `income` and
 * `rmdDivisor` for that year.
 */
export function createIncome(holders, year, inflationFactor) {
  const people = [];
  for (let index = 0; index < holders.length; index += 1) {
    const holder = holders[index];
    const { person } = holder;
    const age = year - person.birthYear;
    if (year >= holder.rmdStartYear) holder.rmdDivisor = getRmdDivisor(age);
    const wages = year < person.retirementYear ? person.salary * inflationFactor : 0;
    holder.income = createWageIncome(age, year >= holder.penaltyFreeYear, wages);
    people.push(holder.income);
  }
  return { people, longTermGains: 0, interest: 0 };
}

/** Caps a 401(k) deferral at its holder's wages, and the other deductions at the household's. */
function limitDeductionsToWages(people) {
  let taxableWages = 0;
  for (const person of people) {
    person.pretaxContribution = Math.min(person.pretaxContribution, person.wages);
    taxableWages += person.wages - person.pretaxContribution;
  }
  for (const person of people) {
    person.hsaContribution = Math.min(person.hsaContribution, taxableWages);
    taxableWages -= person.hsaContribution;
    person.iraContribution = Math.min(person.iraContribution, taxableWages);
    taxableWages -= person.iraContribution;
  }
}

/**
 * Returns the year's pay. `income` must hold wages and contributions only. `wageTax` is the income
 * tax on wages alone, and `unfundedContributions` is the part of `ownContributions` beyond the pay.
 */
export function calculatePay(taxRules, income, ownContributions) {
  let wages = 0;
  for (let index = 0; index < income.people.length; index += 1) wages += income.people[index].wages;
  limitDeductionsToWages(income.people);
  const { federalTax, stateTax } = calculateTaxes(taxRules, income);
  const wageTax = federalTax + (stateTax ?? 0);
  const payrollTax = calculatePayrollTax(taxRules, income.people);
  const netPay = wages - ownContributions - payrollTax - wageTax;
  return {
    wages,
    payrollTax,
    wageTax,
    takeHomePay: Math.max(0, netPay),
    unfundedContributions: Math.max(0, -netPay),
  };
}

/** Returns the factor from scheduled benefits in today's dollars to those paid in `year`. */
export function getBenefitFactor({ benefitCut }, year, inflationFactor) {
  const isCut = benefitCut !== null && year >= benefitCut.startYear;
  return isCut ? inflationFactor * (1 - benefitCut.pct / 100) : inflationFactor;
}

/** Adds the year's benefits to the holders' `income`, and returns the household's total. */
export function addSocialSecurity(simulation, year, inflationFactor) {
  const { holders, benefits, timeline } = simulation;
  const people = benefits[year - timeline.startYear];
  const factor = getBenefitFactor(simulation, year, inflationFactor);
  let total = 0;
  for (let index = 0; index < holders.length; index += 1) {
    const { income, personIndex } = holders[index];
    income.socialSecurity = people[personIndex].total * factor;
    total += income.socialSecurity;
  }
  return total;
}
