import { getTaxYears } from '../../engine';
import { formatPercent } from '../../utils/format';

const RATE_DECIMAL_COUNT = 3;

function formatRate(rate) {
  return formatPercent(rate * 100, RATE_DECIMAL_COUNT);
}

function createStepLine(context, { code, amount, personIndex, params }) {
  const { t, findText, details, getName, convertDollars, formatAmount } = context;
  const { rate, ...dollarParams } = params;
  const values = {
    ...Object.fromEntries(
      Object.entries(dollarParams).map(([key, value]) => [key, formatAmount(value)]),
    ),
    rate: rate === undefined ? undefined : formatRate(rate),
    name: personIndex === null ? undefined : getName(details.filerIds[personIndex]),
  };
  return {
    label: t(`taxSteps:steps.${code}.label`, values),
    hint: findText(`taxSteps:steps.${code}.hint`, values),
    amount: convertDollars(amount),
    isRequired: amount === 0,
  };
}

/** Ends a group at each subtotal, which the next group of the same section starts from. */
function createStepGroups(context, steps) {
  const groups = [];
  let lines = [];
  steps.forEach((step, index) => {
    const line = createStepLine(context, step);
    if (step.kind === 'line') {
      // A step that is recorded for each person shows its hint once.
      const isRepeated = lines.some(({ hint }) => hint === line.hint);
      lines.push(isRepeated ? { ...line, hint: undefined } : line);
      return;
    }
    if (lines.some(({ isPinned }) => !isPinned)) {
      groups.push({ title: context.t(`tax.groups.${step.code}`), lines, total: line });
    }
    const isSectionContinued = steps[index + 1]?.section === step.section;
    lines = isSectionContinued ? [{ ...line, isPinned: true }] : [];
  });
  return groups;
}

function describeTaxYear({ t, dollarMode, row }, taxYear) {
  const isDeflated = dollarMode === 'today' && row.inflationFactor !== 1;
  return t(isDeflated ? 'tax.deflatedRules' : 'tax.rules', { taxYear });
}

export function explainFederalTax(context) {
  const { t, plan, row, year, details, formatAmount } = context;
  const { taxableIncome } = details.taxes;
  return {
    sentence: t(row.fedTax > 0 ? 'tax.federal' : 'tax.noFederal', {
      year,
      filingStatus: t(`tax.filingStatus.${details.filingStatus}`),
      taxableIncome: formatAmount(taxableIncome),
    }),
    groups: createStepGroups(context, details.taxSteps.federal),
    tip: describeTaxYear(context, getTaxYears(plan.household.stateCode).federal),
  };
}

export function explainStateTax(context) {
  const { t, plan, details, stateName } = context;
  const { stateCode } = plan.household;
  if (details.taxSteps.state === null) {
    return { sentence: t('tax.stateNotEstimated', { state: stateName }) };
  }
  const taxYear = getTaxYears(stateCode).state;
  return {
    sentence: t(`taxSteps:states.${stateCode}`),
    groups: createStepGroups(context, details.taxSteps.state),
    tip: taxYear === null ? undefined : describeTaxYear(context, taxYear),
  };
}

export function explainPenalty({ t, row, year, details, createLine, formatAmount }) {
  const { base, rate } = details.penalty;
  if (base === 0) return { sentence: t('penalty.none', { year }) };
  const params = { rate: formatRate(rate), base: formatAmount(base) };
  return {
    sentence: t('penalty.sentence', { year }),
    groups: [
      {
        lines: [createLine('penaltyRate', row.penalty, params)],
        total: createLine('penalty', row.penalty),
      },
    ],
    tip: t('penalty.tip'),
  };
}
