import { useTranslation } from 'react-i18next';

import { formatCompactCurrency, formatCurrency, formatPercent } from '../../utils/format';
import { formatGroup } from '../../utils/formatGroup';
import { InfoSheet } from '../shared/InfoSheet';

function listBenefitLines(person, t) {
  const { name, pia, piaPct, ownMonthly, spousalMonthly, lifetimeBenefits } = person;
  const monthlyAmounts = { own: ownMonthly, spousal: spousalMonthly, survivor: 0 };
  return Object.entries(monthlyAmounts).map(([type, monthly]) => ({
    label: t(`lifetime.${type}`, { name }),
    hint: t(`lifetime.${type}Hint`, {
      monthly: formatCurrency(monthly),
      percent: formatPercent(piaPct, 1),
      pia: formatCurrency(pia),
    }),
    amount: lifetimeBenefits[type],
  }));
}

/** Explains the lifetime total of `outcome`, a cell of the claiming matrix. */
export function LifetimeSheet({ outcome, peopleById, onClose }) {
  const { t } = useTranslation('socialSecurity');
  const people = outcome.people.map((person) => ({
    ...person,
    name: peopleById[person.personId].displayLabel,
    pia: peopleById[person.personId].ssPiaMonthly,
  }));
  const lines = [
    ...people.flatMap((person) => listBenefitLines(person, t)),
    { label: t('lifetime.withheld'), amount: -outcome.withheldTotal },
  ].filter(({ amount }) => amount !== 0);
  const total = { label: t('lifetime.total'), amount: outcome.lifetimeTotal };

  return (
    <InfoSheet
      articleId="socialSecurity"
      title={t('matrix.title')}
      figure={formatCompactCurrency(outcome.lifetimeTotal)}
      sentence={t('lifetime.sentence', { count: people.length, people })}
      groups={[formatGroup({ lines, total }, t)]}
      tip={t('lifetime.tip')}
      onClose={onClose}
    />
  );
}
