import federalData from '../data/federal.json';
import noIncomeTaxData from '../data/states/noIncomeTax.json';
import { resolveFigures } from '../indexing';
import { createBrackets } from './brackets';
import { TAXING_STATES } from './states';

function resolveJurisdiction(data, options) {
  const figures = resolveFigures(data.figures, options);
  if (figures.bracketRates) {
    figures.brackets = createBrackets(figures.bracketThresholds, figures.bracketRates);
  }
  if (figures.gainRates) {
    figures.gainBrackets = createBrackets(figures.gainThresholds, figures.gainRates);
  }
  return figures;
}

/** Returns the federal and state figures in force in `year`, in that year's dollars. */
export function createTaxRules(options) {
  const { year, stateCode, filingStatus } = options;
  const taxingState = TAXING_STATES.get(stateCode);
  return {
    year,
    filerCount: filingStatus === 'mfj' ? 2 : 1,
    federal: resolveJurisdiction(federalData, options),
    isStateTaxEstimated: isStateTaxEstimated(stateCode),
    state: taxingState ? resolveJurisdiction(taxingState.data, options) : null,
    calculateStateTax: taxingState ? taxingState.calculateTax : null,
  };
}

function findStateData(stateCode) {
  if (noIncomeTaxData.stateCodes.includes(stateCode)) return noIncomeTaxData;
  return TAXING_STATES.get(stateCode)?.data ?? null;
}

/** Returns whether `stateCode` is a modeled state, which includes those without an income tax. */
export function isStateTaxEstimated(stateCode) {
  return findStateData(stateCode) !== null;
}

/** Returns the tax years of the bundled figures; `state` is null where tax is not estimated. */
export function getTaxYears(stateCode) {
  return { federal: federalData.taxYear, state: findStateData(stateCode)?.taxYear ?? null };
}
