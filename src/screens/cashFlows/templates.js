/**
 * Starting values by template id. `start` is `now` or `retirement` (the user's); without it the
 * first year is blank. `yearCount` fills the last year. `isJoint` applies to a household of two.
 */
export const TEMPLATES = {
  pension: {
    icon: 'cash-clock',
    type: 'pension',
    duration: 'life',
    start: 'retirement',
    isInflationAdjusted: false,
  },
  partTimeWork: {
    icon: 'briefcase-clock-outline',
    type: 'taxableIncome',
    duration: 'range',
    start: 'retirement',
    yearCount: 5,
    isInflationAdjusted: true,
  },
  rentalIncome: {
    icon: 'home-city-outline',
    type: 'taxableIncome',
    duration: 'life',
    start: 'now',
    isJoint: true,
    isInflationAdjusted: true,
    survivorPct: 100,
  },
  inheritance: {
    icon: 'gift-outline',
    type: 'taxFreeIncome',
    duration: 'once',
    isInflationAdjusted: true,
    survivorPct: 100,
  },
  mortgage: {
    icon: 'home-outline',
    type: 'expense',
    duration: 'range',
    start: 'now',
    isJoint: true,
    isInflationAdjusted: false,
  },
  college: {
    icon: 'school-outline',
    type: 'expense',
    duration: 'range',
    isJoint: true,
    isInflationAdjusted: true,
  },
  bigPurchase: {
    icon: 'car-outline',
    type: 'expense',
    duration: 'once',
    isJoint: true,
    isInflationAdjusted: true,
  },
  custom: {
    icon: 'plus',
    type: 'expense',
    duration: 'range',
    start: 'now',
    isInflationAdjusted: true,
  },
};
