import { z } from 'zod';

import { CASH_FLOW_TYPES, MAX_LENGTHS, RANGES } from '../../../functions/shared/limits';
import { MONTHS_PER_YEAR } from '../../engine/dates';
import { i18n } from '../../i18n';
import { getDuration } from '../../utils/cashFlowPeriod';
import { hasSurvivorShare } from '../../utils/cashFlowTypes';
import {
  createAmountSchema,
  createChoiceSchema,
  createPercentSchema,
  createTextSchema,
  createYearSchema,
} from '../../utils/fieldSchemas';
import { formatCurrency } from '../../utils/format';
import { createHolderSchema, encodeHolderId, JOINT_HOLDER } from '../../utils/holderField';
import { TEMPLATES } from './templates';

export function getCashFlowValues(cashFlow) {
  const { name, type, annualAmount, startYear, isInflationAdjusted } = cashFlow;
  const duration = getDuration(cashFlow);

  return {
    name,
    type,
    holderId: encodeHolderId(cashFlow.holderId),
    annualAmount,
    duration,
    startYear,
    endYear: duration === 'range' ? cashFlow.endYear : null,
    isInflationAdjusted,
    survivorPct: cashFlow.survivorPct || null,
  };
}

/** Returns the form values of a new cash flow. `retirementYear` is the user's, and may have passed. */
export function getTemplateValues(
  templateId,
  { personId, hasPartner, currentYear, retirementYear },
) {
  const template = TEMPLATES[templateId];
  const startYears = { now: currentYear, retirement: Math.max(currentYear, retirementYear) };
  const startYear = startYears[template.start] ?? null;

  return {
    name: templateId === 'custom' ? '' : i18n.t(`cashFlows:templates.${templateId}.label`),
    type: template.type,
    holderId: template.isJoint && hasPartner ? JOINT_HOLDER : personId,
    annualAmount: null,
    duration: template.duration,
    startYear,
    endYear: template.yearCount ? startYear + template.yearCount - 1 : null,
    isInflationAdjusted: template.isInflationAdjusted,
    survivorPct: template.survivorPct ?? null,
  };
}

function createEndYearSchema({ duration, startYear: startYearValue }) {
  const startYear = createYearSchema().safeParse(startYearValue).data;
  if (duration !== 'range') {
    return z.unknown().transform(() => (duration === 'once' ? startYear : null));
  }
  return createYearSchema().refine(
    (endYear) => startYear === undefined || endYear >= startYear,
    i18n.t('cashFlows:fields.endBeforeStart', { startYear }),
  );
}

export function createCashFlowSchema(values, { people }) {
  const survivorPctSchema = createPercentSchema(RANGES.sharePct, { emptyValue: 0 });

  return z.object({
    name: createTextSchema(MAX_LENGTHS.cashFlowName, {
      requiredMessage: i18n.t('cashFlows:fields.nameRequired'),
    }),
    type: createChoiceSchema(CASH_FLOW_TYPES),
    holderId: createHolderSchema(people, { isJointAllowed: values.type !== 'pension' }),
    annualAmount: createAmountSchema(),
    startYear: createYearSchema(),
    endYear: createEndYearSchema(values),
    isInflationAdjusted: z.boolean(),
    // While the field is hidden it keeps a valid share, which applies once a partner is added.
    survivorPct: hasSurvivorShare(values, people) ? survivorPctSchema : survivorPctSchema.catch(0),
  });
}

/** Returns the amount's hint. Its monthly equivalent exposes a monthly figure typed as a yearly one. */
export function getAmountHint({ type, duration, annualAmount }) {
  const hasMonthlyAmount = duration !== 'once' && typeof annualAmount === 'number';
  return [
    hasMonthlyAmount &&
      i18n.t('cashFlows:fields.monthlyHint', {
        amount: formatCurrency(annualAmount / MONTHS_PER_YEAR),
      }),
    type === 'expense' && i18n.t('cashFlows:fields.expenseHint'),
    (type === 'pension' || type === 'taxableIncome') && i18n.t('cashFlows:fields.incomeHint'),
  ]
    .filter(Boolean)
    .join(' ');
}
