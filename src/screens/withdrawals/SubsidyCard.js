import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { KeyValueRow } from '../../components/common';
import { selectDollarMode } from '../../store';
import { formatCompactCurrency } from '../../utils/format';
import { RowCard } from '../shared/RowCard';
import { SwitchRow } from '../shared/SwitchRow';
import { useStrategyActions } from './useStrategyActions';

/** The "Keep the subsidy" option. It shows while it is on, or would matter to some strategy. */
export function SubsidyCard({ comparison: { results, active }, onExplain }) {
  const { t } = useTranslation('withdrawals');
  const dollarMode = useSelector(selectDollarMode);
  const { toggleSubsidy } = useStrategyActions(active.plan.scenario);
  const { keepsSubsidy } = active.plan.scenario;
  const affectedResults = results.filter(({ subsidyAtStake }) => subsidyAtStake !== null);
  if (affectedResults.length === 0 && !keepsSubsidy) return null;

  const onKey = affectedResults.length === 0 ? 'unaffected' : 'on';
  const description = t(`subsidy.${keepsSubsidy ? onKey : 'off'}`, {
    count: affectedResults.length,
  });

  return (
    <RowCard inset={0}>
      <SwitchRow
        isOn={keepsSubsidy}
        label={t('subsidy.title')}
        accessibilityHint={description}
        title={t('subsidy.title')}
        subtitle={description}
        onPress={toggleSubsidy}
      />
      {affectedResults.map(({ strategy, subsidyAtStake }) => (
        <KeyValueRow
          key={strategy}
          label={t(keepsSubsidy ? 'subsidy.kept' : 'subsidy.atStake', {
            strategy: t(`strategies.names.${strategy}`),
          })}
          value={formatCompactCurrency(subsidyAtStake[dollarMode])}
          valueColor={keepsSubsidy ? 'signalGreen' : 'signalYellow'}
          onPress={() => onExplain({ figure: 'subsidyAtStake', source: strategy })}
        />
      ))}
    </RowCard>
  );
}
