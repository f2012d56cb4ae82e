import { applyCredit, applyExemptions, applyRate, finalizeTaxableIncome } from '../operations';
import { calculateFicaTax } from '../payrollTax';

function calculatePayrollDeduction(rules, people, recorder) {
  const limit = rules.state.payrollDeductionCap;
  let totalDeduction = 0;
  for (let personIndex = 0; personIndex < people.length; personIndex += 1) {
    const deduction = Math.min(limit, calculateFicaTax(rules, people[personIndex].wages));
    recorder?.addLine('payrollDeduction', -deduction, { personIndex, limit });
    totalDeduction += deduction;
  }
  return totalDeduction;
}

/** Applies No Tax Status or, just above its limit, the Limited Income Credit. */
function applyLowIncomeRelief(tax, { noTaxLimit, creditLimit, rate }, stateIncome, recorder) {
  if (stateIncome > creditLimit) return tax;
  if (stateIncome <= noTaxLimit) return applyCredit(tax, 'belowFilingThreshold', tax, recorder);
  const credit = Math.max(0, tax - rate * (stateIncome - noTaxLimit));
  return applyCredit(tax, 'lowIncomeCredit', credit, recorder);
}

export function calculateMassachusettsTax(rules, { income, summary, stateIncome }, recorder) {
  const figures = rules.state;
  const payrollDeduction = calculatePayrollDeduction(rules, income.people, recorder);
  const netIncome = applyExemptions(stateIncome - payrollDeduction, figures, summary, recorder);
  const taxableIncome = finalizeTaxableIncome(netIncome, recorder);

  const tax =
    applyRate('flatTax', figures.rate, taxableIncome, recorder) +
    applyRate('surtax', figures.surtaxRate, taxableIncome - figures.surtaxThreshold, recorder);
  return applyLowIncomeRelief(tax, figures.lowIncomeRelief, stateIncome, recorder);
}
