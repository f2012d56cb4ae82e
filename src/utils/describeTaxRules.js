import { getTaxYears } from '../engine';
import { i18n } from '../i18n';

function getRulesKey({ federal, state }) {
  if (state === null) return 'federal';
  return state === federal ? 'same' : 'different';
}

/** Returns one sentence that names the years of the federal rules and those of `stateCode`. */
export function describeTaxRules(stateCode) {
  const taxYears = getTaxYears(stateCode);
  const stateName = i18n.t(`forms:states.${stateCode}`);
  return i18n.t(`common:taxRules.${getRulesKey(taxYears)}`, { ...taxYears, stateName });
}

/** Returns the longer form of `describeTaxRules`, which also says how later years are indexed. */
export function describeTaxTables(stateCode) {
  const taxYears = getTaxYears(stateCode);
  return i18n.t(`common:taxTables.${taxYears.state === null ? 'federal' : 'withState'}`, taxYears);
}
