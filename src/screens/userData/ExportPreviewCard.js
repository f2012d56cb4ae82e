import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { NetWorthChart } from '../../components/charts';
import { Card, Hint, Icon, ListRow, OptionSheet, SignalBadge } from '../../components/common';
import { spacing } from '../../constants/theme';
import { selectActiveScenario, selectHasDraftRetireAges, selectScenarios } from '../../store';
import { describeScenario, listScenarioOptions } from '../../utils/describeScenario';
import { getNetWorthPoints } from '../../utils/netWorthPoints';
import { DollarModeToggle } from '../shared/DollarModeToggle';

const CHART_HEIGHT = 150;

/** The scenario of `report`, which `onSelectScenario(id)` changes, with the curve that is exported. */
export function ExportPreviewCard({ report: { plan, projection, dollarMode }, onSelectScenario }) {
  const { t } = useTranslation('userData');
  const scenarios = useSelector(selectScenarios);
  const { id, name } = plan.scenario;
  const hasDraft = useSelector(
    (state) => selectHasDraftRetireAges(state) && selectActiveScenario(state).id === id,
  );
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <Card style={styles.card}>
      <ListRow
        label={t('export.choose', { name })}
        icon="layers-outline"
        title={name}
        subtitle={describeScenario(plan)}
        hasChevron={false}
        accessory={<Icon name="chevron-down" size={22} />}
        onPress={() => setIsChoosing(true)}
      />
      {plan.accounts.length > 0 && (
        <View>
          <View style={styles.controls}>
            <SignalBadge signal={projection.signal} />
            <DollarModeToggle />
          </View>
          <View style={styles.chart}>
            <NetWorthChart
              points={getNetWorthPoints(projection, dollarMode)}
              height={CHART_HEIGHT}
            />
          </View>
        </View>
      )}
      {hasDraft && (
        <Hint icon="information-outline" isCompact>
          {t('export.draftHint')}
        </Hint>
      )}
      <OptionSheet
        isVisible={isChoosing}
        title={t('dashboard:picker.title')}
        options={listScenarioOptions(plan, scenarios)}
        selectedValue={id}
        onSelect={onSelectScenario}
        onClose={() => setIsChoosing(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, gap: spacing.xs },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    zIndex: 1,
  },
  // The chart reserves its top for a tooltip, which this one lacks.
  chart: { marginTop: -spacing.xxl },
});
