import { MONTHS_PER_YEAR } from '../../engine/dates';
import { YEAR_FIGURES } from '../../utils/yearFigures';

const BENEFIT_SIGNS = { own: 1, spousal: 1, survivor: 1, withheld: -1 };

/** Returns a line for each of the year's dated cash flows that satisfies `isIncluded(type)`. */
export function createCashFlowLines({ t, plan, details, convertDollars }, isIncluded) {
  return details.cashFlows
    .filter(({ type }) => isIncluded(type))
    .map(({ id, type, amount, isSurvivorShare }) => ({
      label: plan.cashFlows.find((cashFlow) => cashFlow.id === id).name,
      hint: t(`cashFlowTypes.${isSurvivorShare ? 'survivorShare' : type}`),
      amount: convertDollars(amount),
    }));
}

export function explainSocialSecurity({ t, row, year, details, createLine, getName }) {
  const lines = details.socialSecurity.flatMap((benefit) =>
    Object.entries(BENEFIT_SIGNS).map(([part, sign]) =>
      createLine(`${part}Benefit`, sign * benefit[part], {
        name: getName(benefit.personId),
        claimAge: benefit.claimAge,
      }),
    ),
  );
  if (lines.every(({ amount }) => amount === 0)) {
    return { sentence: t('socialSecurity.none', { year }) };
  }
  const partialYearNotes = details.socialSecurity
    .filter(({ monthCount }) => monthCount > 0 && monthCount < MONTHS_PER_YEAR)
    .map(({ personId, monthCount }) =>
      t('socialSecurity.partialYear', { name: getName(personId), count: monthCount }),
    );
  return {
    sentence: [t('socialSecurity.sentence', { year }), ...partialYearNotes].join(' '),
    groups: [{ lines, total: createLine('socialSecurity', row.ssIncome) }],
  };
}

export function explainOtherIncome(context) {
  const { t, row, year, createLine } = context;
  const lines = createCashFlowLines(context, (type) => type !== 'expense');
  if (lines.length === 0) return { sentence: t('otherIncome.none', { year }) };
  return {
    sentence: t('otherIncome.sentence', { year }),
    groups: [{ lines, total: createLine('otherIncome', YEAR_FIGURES.otherIncome(row)) }],
  };
}
