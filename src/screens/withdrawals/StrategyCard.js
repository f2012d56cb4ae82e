import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Card } from '../../components/common';
import { useStackedLayout } from '../../components/theme/useStackedLayout';
import { spacing } from '../../constants/theme';
import { selectDollarMode } from '../../store';
import { StrategyColumn } from './StrategyColumn';
import { useStrategyActions } from './useStrategyActions';

/** The three strategies side by side. Choosing one sets it on the active scenario. */
export function StrategyCard({ comparison: { results, active }, onExplain }) {
  const { t } = useTranslation('withdrawals');
  const dollarMode = useSelector(selectDollarMode);
  const isStacked = useStackedLayout();
  const { selectStrategy } = useStrategyActions(active.plan.scenario);
  const { people } = active.plan;
  const youngest = people.find(({ id }) => id === active.figures.youngestPersonId);

  return (
    <Card title={t('strategies.title')} headerRight={t(`dollars.${dollarMode}`)}>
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
      <AppText variant="caption" color="textSecondary">
        {t(`strategies.descriptions.${active.strategy}`)}
        {people.length > 1 && ` ${t('strategies.ageNote', { name: youngest.displayLabel })}`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.xs, marginHorizontal: -spacing.sm },
  row: { flexDirection: 'row' },
});
