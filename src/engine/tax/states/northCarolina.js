import { applyDeduction, applyRate, finalizeTaxableIncome } from '../operations';

export function calculateNorthCarolinaTax({ state: figures }, { stateIncome }, recorder) {
  const { standardDeduction, rate } = figures;
  const netIncome = applyDeduction(stateIncome, 'standardDeduction', standardDeduction, recorder);
  return applyRate('flatTax', rate, finalizeTaxableIncome(netIncome, recorder), recorder);
}
