import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { LegendSwatch } from '../../components/charts';
import { AppText, Icon, OptionSheet, SignalBadge, Touchable } from '../../components/common';
import { useColor } from '../../components/theme/useAppTheme';
import { radii, spacing } from '../../constants/theme';
import { selectScenarios } from '../../store';
import { describeRetireAges, listScenarioOptions } from '../../utils/describeScenario';

const SWATCH_SHAPES = { first: 'line', second: 'dashed' };

/** Shows `result`, the `first` or `second` of a comparison, and opens a sheet to replace it. */
export function ComparisonPicker({ position, result, onSelect, style }) {
  const { t } = useTranslation('scenarios');
  const backgroundColor = useColor('background');
  const scenarios = useSelector(selectScenarios);
  const [isOpen, setIsOpen] = useState(false);
  const { plan, figures } = result;
  const title = t(`compare.picker.${position}`);

  return (
    <>
      <Touchable
        label={t('compare.pickerLabel', { position: title, name: plan.scenario.name })}
        aria-valuetext={t(`common:signal.${figures.signal}`)}
        feedback="fade"
        onPress={() => setIsOpen(true)}
        style={[styles.picker, { backgroundColor }, style]}
      >
        <View style={styles.heading}>
          <LegendSwatch shape={SWATCH_SHAPES[position]} />
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {plan.scenario.name}
          </AppText>
          <Icon name="chevron-down" size={18} />
        </View>
        <AppText variant="caption" color="textSecondary" style={styles.ages}>
          {describeRetireAges(plan)}
        </AppText>
        <SignalBadge signal={figures.signal} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          isVisible
          title={title}
          options={listScenarioOptions(plan, scenarios)}
          selectedValue={plan.scenario.id}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs, padding: 10, borderRadius: radii.button },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1 },
  ages: { flexGrow: 1 },
});
