import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Icon, Metric, Touchable } from '../../components/common';
import { useAppTheme } from '../../components/theme/useAppTheme';
import { useStackedLayout } from '../../components/theme/useStackedLayout';
import { radii, spacing, typography } from '../../constants/theme';
import { formatCompactCurrency } from '../../utils/format';
import { formatDepletionAge } from '../explanations/outlookBuilders';

const AMOUNT_FIGURES = ['lifetimeTax', 'netWorthAtEnd', 'untaxedAtEnd', 'lifetimeHealthCost'];
const NARROW_SCREEN_WIDTH = 375;

function listMetrics({ figures, projection }, dollarMode) {
  return [
    ...AMOUNT_FIGURES.map((figure) => ({
      figure,
      value: formatCompactCurrency(figures[figure][dollarMode]),
    })),
    {
      figure: 'depletion',
      value: formatDepletionAge(projection),
      color: projection.depletionYear === null ? 'text' : 'signalRed',
    },
  ];
}

/** One result of `useStrategyComparison`: a radio button above its figures. */
export function StrategyColumn({ result, dollarMode, isSelected, onSelect, onExplain }) {
  const { t } = useTranslation('withdrawals');
  const { colors } = useAppTheme();
  const isStacked = useStackedLayout();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH && !isStacked;
  const { strategy, plan } = result;
  const name = t(`strategies.names.${strategy}`);
  const labelOptions = { age: plan.household.planEndAge, context: isNarrow ? 'narrow' : undefined };
  const fill = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.background, borderColor: colors.background };

  return (
    <View role="group" aria-label={name} style={[styles.column, !isStacked && styles.equal, fill]}>
      <Touchable
        role="radio"
        label={name}
        accessibilityHint={t(`strategies.descriptions.${strategy}`)}
        aria-checked={isSelected}
        feedback="fade"
        onPress={onSelect}
        style={styles.radio}
      >
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={22}
          color={isSelected ? 'primary' : 'outline'}
        />
        <AppText
          variant="bodyStrong"
          color={isSelected ? 'primary' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={isNarrow && styles.narrowName}
        >
          {name}
        </AppText>
      </Touchable>
      {listMetrics(result, dollarMode).map(({ figure, value, color }) => (
        <Metric
          key={figure}
          size="small"
          isCentered
          label={t(`strategies.metrics.${figure}`, labelOptions)}
          value={value}
          color={color}
          onPress={() => onExplain({ figure, source: strategy })}
          style={[styles.metric, { borderColor: colors.divider }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { paddingBottom: 2, borderWidth: 2, borderRadius: radii.panel },
  narrowName: { fontSize: typography.labelSmall.fontSize },
  equal: { flex: 1 },
  radio: { alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  metric: { justifyContent: 'center', marginHorizontal: 2, paddingVertical: 5, borderTopWidth: 1 },
});
