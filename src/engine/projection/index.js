export { calculateProjection } from './calculateProjection';
export { convertToTodayDollars } from './dollars';
export { itemizeYear } from './itemizeYear';
export { getKeyFigures, getRollForward } from './keyFigures';
export { getMilestones } from './milestones';
export { createTimeline, resolvePerson } from './timeline';
