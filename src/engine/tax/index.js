export { calculateBracketRoom } from './bracketRoom';
export { createPersonIncome } from './income';
export { calculatePayrollTax } from './payrollTax';
export { calculateIncomeTax, calculateMarginalRate, calculateTaxes, itemizeTaxes } from './taxes';
export { createTaxRules, getTaxYears, isStateTaxEstimated } from './taxRules';
