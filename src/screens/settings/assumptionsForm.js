import { z } from 'zod';

import { FILING_STATUSES, RANGES, STATE_CODES } from '../../../functions/shared/limits';
import { i18n } from '../../i18n';
import {
  createAmountSchema,
  createChoiceSchema,
  createIntegerSchema,
  createPercentSchema,
} from '../../utils/fieldSchemas';
import { getCurrentAge } from '../../utils/personForm';

export function createAssumptionsSchema(people, today) {
  const youngestAge = Math.min(...people.map(({ birthDate }) => getCurrentAge(birthDate, today)));

  return z.object({
    stateCode: createChoiceSchema(STATE_CODES),
    ...(people.length === 1 && { filingStatus: createChoiceSchema(FILING_STATUSES) }),
    inflationPct: createPercentSchema(RANGES.inflationPct),
    defaultReturnPct: createPercentSchema(RANGES.returnPct),
    planEndAge: createIntegerSchema(RANGES.planEndAge).refine(
      (planEndAge) => planEndAge > youngestAge,
      i18n.t('settings:assumptions.planEndAgeTooLow', { age: youngestAge }),
    ),
    benchmarkPremiumMonthly: createAmountSchema({ emptyValue: null }),
    ...(people.length > 1 && {
      survivorSpendingPct: createPercentSchema(RANGES.sharePct),
      hasPartnerHealthCoverage: z.boolean(),
    }),
  });
}
