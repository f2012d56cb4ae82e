import { applyBrackets } from '../brackets';
import { calculateInvestmentShare, SENIOR_AGE, sumRetirementIncome } from '../income';
import { applyCredit, applyDeduction, applyExemptions, finalizeTaxableIncome } from '../operations';

function isIncomeTested(rules, person) {
  const birthYear = rules.year - person.age;
  return person.age >= SENIOR_AGE && birthYear > rules.state.ageDeduction.lastUntestedBirthYear;
}

/** Income above the threshold reduces the deduction dollar for dollar; tested spouses share that. */
function calculateAgeDeduction(rules, { income, stateIncome }, person) {
  if (person.age < SENIOR_AGE) return 0;
  const { amount, threshold } = rules.state.ageDeduction;
  if (stateIncome <= threshold || !isIncomeTested(rules, person)) return amount;

  let testedCount = 0;
  for (let index = 0; index < income.people.length; index += 1) {
    if (isIncomeTested(rules, income.people[index])) testedCount += 1;
  }
  return Math.max(0, amount - (stateIncome - threshold) / testedCount);
}

function applyAgeDeductions(rules, taxReturn, recorder) {
  const { people } = taxReturn.income;
  const limit = rules.state.ageDeduction.threshold;
  let virginiaIncome = taxReturn.stateIncome;
  for (let personIndex = 0; personIndex < people.length; personIndex += 1) {
    const person = people[personIndex];
    if (person.age < SENIOR_AGE) continue;

    const deduction = calculateAgeDeduction(rules, taxReturn, person);
    if (deduction === 0) recorder?.addZeroLine('virginiaAgeDeduction', { personIndex, limit });
    else recorder?.addLine('virginiaAgeDeduction', -deduction, { personIndex, limit });
    virginiaIncome -= deduction;
  }
  return virginiaIncome;
}

/** Returns one spouse's own income after their own age deduction and exemptions. */
function calculateSeparateIncome(rules, taxReturn, person) {
  const { personalExemption, ageExemption } = rules.state;
  const grossIncome =
    person.wages +
    person.otherIncome +
    sumRetirementIncome(person) +
    calculateInvestmentShare(taxReturn.income);
  const contributions = person.pretaxContribution + person.iraContribution + person.hsaContribution;
  const exemptions = personalExemption + (person.age >= SENIOR_AGE ? ageExemption : 0);
  return grossIncome - contributions - exemptions - calculateAgeDeduction(rules, taxReturn, person);
}

/** Returns the saving from taxing the two spouses' incomes separately, up to the cap. */
function calculateSpouseAdjustment(rules, taxReturn, taxableIncome, jointTax) {
  const { people } = taxReturn.income;
  if (people.length < 2) return 0;
  const smallerIncome = Math.min(
    calculateSeparateIncome(rules, taxReturn, people[0]),
    calculateSeparateIncome(rules, taxReturn, people[1]),
    taxableIncome / 2,
  );
  if (smallerIncome <= 0) return 0;

  const { brackets, spouseAdjustmentCap } = rules.state;
  const separateTax =
    applyBrackets(brackets, smallerIncome, null) +
    applyBrackets(brackets, taxableIncome - smallerIncome, null);
  return Math.min(spouseAdjustmentCap, jointTax - separateTax);
}

export function calculateVirginiaTax(rules, taxReturn, recorder) {
  const figures = rules.state;
  const virginiaIncome = applyAgeDeductions(rules, taxReturn, recorder);
  const incomeAfterDeduction = applyDeduction(
    virginiaIncome,
    'standardDeduction',
    figures.standardDeduction,
    recorder,
  );
  const netIncome = applyExemptions(incomeAfterDeduction, figures, taxReturn.summary, recorder);
  const taxableIncome = finalizeTaxableIncome(netIncome, recorder);

  const tax = applyBrackets(figures.brackets, taxableIncome, recorder);
  if (virginiaIncome < figures.filingThreshold) {
    return applyCredit(tax, 'belowFilingThreshold', tax, recorder);
  }
  const adjustment = calculateSpouseAdjustment(rules, taxReturn, taxableIncome, tax);
  return applyCredit(tax, 'spouseAdjustment', adjustment, recorder);
}
