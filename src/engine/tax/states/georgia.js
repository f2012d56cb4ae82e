import { findTier } from '../brackets';
import { calculateInvestmentShare, SENIOR_AGE, sumRetirementIncome } from '../income';
import { applyCredit, applyDeduction, applyRate, finalizeTaxableIncome } from '../operations';

/** Each person's cap covers their own retirement and investment income, and some of their wages. */
function calculateRetirementExclusion(rule, income, recorder) {
  const investmentShare = calculateInvestmentShare(income);
  let totalExclusion = 0;
  for (let personIndex = 0; personIndex < income.people.length; personIndex += 1) {
    const person = income.people[personIndex];
    if (person.age < rule.minimumAge) continue;

    const limit = person.age >= SENIOR_AGE ? rule.seniorCap : rule.cap;
    const qualifyingWages = Math.min(rule.wageCap, person.wages);
    const exclusion = Math.min(
      limit,
      sumRetirementIncome(person) + investmentShare + qualifyingWages,
    );
    recorder?.addLine('georgiaExclusion', -exclusion, { personIndex, limit });
    totalExclusion += exclusion;
  }
  return totalExclusion;
}

function calculateLowIncomeCredit(figures, { summary, adjustedGrossIncome }) {
  const tier = findTier(figures.lowIncomeCreditTiers, Math.floor(adjustedGrossIncome));
  return tier ? tier.credit * (summary.filerCount + summary.seniorCount) : 0;
}

export function calculateGeorgiaTax({ state: figures }, taxReturn, recorder) {
  const { income, stateIncome } = taxReturn;
  const georgiaIncome =
    stateIncome - calculateRetirementExclusion(figures.retirementExclusion, income, recorder);
  const netIncome = applyDeduction(
    georgiaIncome,
    'standardDeduction',
    figures.standardDeduction,
    recorder,
  );
  const taxableIncome = finalizeTaxableIncome(netIncome, recorder);

  const tax = applyRate('flatTax', figures.rate, taxableIncome, recorder);
  return applyCredit(
    tax,
    'lowIncomeCredit',
    calculateLowIncomeCredit(figures, taxReturn),
    recorder,
  );
}
