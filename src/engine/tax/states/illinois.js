import { applyExemptions, applyRate, finalizeTaxableIncome } from '../operations';
import { exemptRetirementIncome } from './retirementExemption';

/** The exemptions end at a cliff in federal AGI, which includes the exempt retirement income. */
function applyIncomeTestedExemptions(amount, figures, { summary, adjustedGrossIncome }, recorder) {
  const limit = figures.exemptionIncomeLimit;
  if (adjustedGrossIncome <= limit) return applyExemptions(amount, figures, summary, recorder);
  recorder?.addZeroLine('exemptionsLost', { limit });
  return amount;
}

export function calculateIllinoisTax({ state: figures }, taxReturn, recorder) {
  const illinoisIncome = exemptRetirementIncome(taxReturn, recorder);
  const netIncome = applyIncomeTestedExemptions(illinoisIncome, figures, taxReturn, recorder);
  return applyRate('flatTax', figures.rate, finalizeTaxableIncome(netIncome, recorder), recorder);
}
