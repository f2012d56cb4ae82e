export { calculateIncomeTax, getTaxYears, isStateTaxEstimated } from './tax';
export {
  calculateHealthGap,
  canRetireBeforeMedicare,
  estimateHealthGap,
  getHealthGapDefaults,
} from './health/healthGap';
export { calculateBreakEven, listBreakEvenOptions } from './socialSecurity/breakEven';
export { calculateSocialSecurity } from './socialSecurity/lifetime';
export { calculateClaimingMatrix } from './socialSecurity/matrix';
export { calculateBenefitAtAge, calculatePiaFromBenefit } from './socialSecurity/pia';
export { calculateSurvivorOutcome } from './socialSecurity/survivor';
export { getCatchUpAlerts } from './tools/catchUp';
export { estimateQcd, getQcdDefaults, getQcdEligibility } from './tools/qcd';
export { calculateSepp, estimateSepp, getSeppDefaults } from './tools/sepp';
export {
  calculateProjection,
  createTimeline,
  getKeyFigures,
  getMilestones,
  getRollForward,
  itemizeYear,
  resolvePerson,
} from './projection';
export {
  applyScenarioPatch,
  compareStrategies,
  createAgeAxes,
  createAgeMap,
  findAnswers,
  listAdjustablePeople,
  listWhatIfs,
  RETIRE_AGE_RANGE,
  runToCompletion,
} from './answers';
export { sumDollars } from './projection/dollars';
export { getPublishedFigures } from './publishedFigures';
export { getBeneficiaries } from './socialSecurity/beneficiaries';
