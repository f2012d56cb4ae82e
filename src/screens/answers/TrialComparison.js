import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartLegend, NetWorthChart } from '../../components/charts';
import { AppText, DividedList, InsetPanel, SignalBadge } from '../../components/common';
import { spacing, wrappingFill } from '../../constants/theme';
import { applyScenarioPatch, calculateProjection } from '../../engine';
import { getNetWorthPoints } from '../../utils/netWorthPoints';
import { describeTrialOutcome } from '../../utils/trialText';

const CHART_HEIGHT = 180;

function TrialRow({ label, trial, dollarMode }) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {describeTrialOutcome(trial, dollarMode)}
        </AppText>
      </View>
      <SignalBadge signal={trial.signal} />
    </View>
  );
}

/** The curve and the outcome of `item` against those of `plan`, whose own trial is `currentTrial`. */
export function TrialComparison({ item, plan, projection, currentTrial, dollarMode }) {
  const { t } = useTranslation('answers');
  const { changedPlan, trial, trialLabel, neighbor } = item;
  const changedProjection = useMemo(
    () => calculateProjection(changedPlan ?? applyScenarioPatch(plan, trial.patch)),
    [changedPlan, plan, trial],
  );
  const currentLabel = t('sheet.current');

  return (
    <>
      <View>
        <NetWorthChart
          points={getNetWorthPoints(changedProjection, dollarMode)}
          comparisonPoints={getNetWorthPoints(projection, dollarMode)}
          comparisonName={currentLabel}
          height={CHART_HEIGHT}
        />
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {t(`common:dollars.caption.${dollarMode}`)}
        </AppText>
        <ChartLegend
          style={styles.legend}
          items={[
            { label: trialLabel, shape: 'line' },
            { label: currentLabel, shape: 'dashed' },
          ]}
        />
      </View>
      <InsetPanel style={styles.panel}>
        <DividedList inset={0}>
          <TrialRow label={trialLabel} trial={trial} dollarMode={dollarMode} />
          {neighbor && <TrialRow {...neighbor} dollarMode={dollarMode} />}
          <TrialRow label={currentLabel} trial={currentTrial} dollarMode={dollarMode} />
        </DividedList>
      </InsetPanel>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', top: 0, right: 0 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  panel: { paddingVertical: spacing.xs },
  legend: { marginTop: spacing.xs },
  text: { ...wrappingFill, flexBasis: 140 },
});
