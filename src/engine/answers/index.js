export { createAgeAxes, createAgeMap } from './ageMap';
export { findAnswers } from './findAnswers';
export { listAdjustablePeople, RETIRE_AGE_RANGE } from './retireAges';
export { compareStrategies } from './strategyComparison';
export { applyScenarioPatch, runToCompletion } from './trials';
export { listWhatIfs } from './whatIfs';
