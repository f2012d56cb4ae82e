export {
  calculateBracketRoom,
  calculateIncomeTax,
  calculateMarginalRate,
  calculatePayrollTax,
  calculateTaxes,
  createPersonIncome,
  createTaxRules,
  getTaxYears,
  isStateTaxEstimated,
  itemizeTaxes,
} from './tax';
