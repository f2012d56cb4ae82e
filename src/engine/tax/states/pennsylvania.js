import { applyCredit, applyRate, countPhaseOutSteps, finalizeTaxableIncome } from '../operations';
import { exemptRetirementIncome } from './retirementExemption';

function calculateForgivenShare({ threshold, stepSize, reductionPerStep }, taxableIncome) {
  return Math.max(0, 1 - reductionPerStep * countPhaseOutSteps(taxableIncome, threshold, stepSize));
}

/** Simplification: withdrawals before 59½ are exempt too, although the law taxes their earnings. */
export function calculatePennsylvaniaTax({ state: figures }, taxReturn, recorder) {
  const taxableIncome = finalizeTaxableIncome(
    exemptRetirementIncome(taxReturn, recorder),
    recorder,
  );
  const tax = applyRate('flatTax', figures.rate, taxableIncome, recorder);
  const forgivenTax = tax * calculateForgivenShare(figures.forgiveness, taxableIncome);
  return applyCredit(tax, 'taxForgiveness', forgivenTax, recorder);
}
