import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Card, PendingBadge } from '../../components/common';
import { useStackedLayout } from '../../components/theme/useStackedLayout';
import { spacing } from '../../constants/theme';
import { useIsPending } from '../../hooks/useIsPending';
import { selectDollarMode, selectHasDraftRetireAges } from '../../store';
import { StrategyColumn } from './StrategyColumn';
import { useStrategyActions } from './useStrategyActions';

/** The three strategies side by side. Choosing one sets it on the active scenario. */
export function StrategyCard({ comparison: { results, active }, onExplain }) {
  const { t } = useTranslation('withdrawals');
  const dollarMode = useSelector(selectDollarMode);
  const isStacked = useStackedLayout();
  const { household, people, scenario } = active.plan;
  const isPending = useIsPending(scenario.id);
  const hasDraftAges = useSelector(selectHasDraftRetireAges);
  const { selectStrategy } = useStrategyActions(scenario);
  const youngest = people.find(({ id }) => id === active.figures.youngestPersonId);
  const notes = [
    t('strategies.untaxedNote', { age: household.planEndAge }),
    people.length > 1 && t('strategies.ageNote', { name: youngest.displayLabel }),
    hasDraftAges && t('strategies.draftNote'),
  ];

  return (
    <Card title={t('strategies.title')} headerRight={t(`common:dollars.name.${dollarMode}`)}>
      <View
        role="radiogroup"
        aria-label={t('strategies.label')}
        style={[styles.columns, !isStacked && styles.row]}
      >
        {results.map((result) => (
          <StrategyColumn
            key={result.strategy}
            result={result}
            dollarMode={dollarMode}
            isSelected={result === active}
            onSelect={() => selectStrategy(result.strategy)}
            onExplain={onExplain}
          />
        ))}
      </View>
      <AppText>{t(`strategies.descriptions.${active.strategy}`)}</AppText>
      <AppText variant="caption" color="textSecondary">
        {notes.filter(Boolean).join(' ')}
      </AppText>
      {isPending && <PendingBadge />}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.xs, marginHorizontal: -10 },
  row: { flexDirection: 'row' },
});
