import federalData from '../data/federal.json';
import noIncomeTaxData from '../data/states/noIncomeTax.json';
import { resolveFigures } from '../indexing';
import { createBracketTable } from './brackets';
import { TAXING_STATES } from './states';

// Holds several plans of up to about 100 years each; a slider drag reuses the same keys.
const MAX_CACHE_SIZE = 1000;
const rulesCache = new Map();

function resolveJurisdiction(data, options) {
  const figures = resolveFigures(data.figures, options);
  if (figures.bracketRates) {
    figures.brackets = createBracketTable(figures.bracketThresholds, figures.bracketRates);
  }
  if (figures.gainRates) {
    figures.gainBrackets = createBracketTable(figures.gainThresholds, figures.gainRates);
  }
  return figures;
}

function buildTaxRules(options) {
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

/**
 * Returns the federal and state figures in force in `year`, in that year's dollars. The result is
 * cached and shared between callers, so it must not be mutated.
 */
export function createTaxRules(options) {
  const { year, stateCode, filingStatus, inflationPct } = options;
  const cacheKey = `${year} ${stateCode} ${filingStatus} ${inflationPct}`;
  let rules = rulesCache.get(cacheKey);
  if (!rules) {
    if (rulesCache.size >= MAX_CACHE_SIZE) rulesCache.clear();
    rules = buildTaxRules(options);
    rulesCache.set(cacheKey, rules);
  }
  return rules;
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
