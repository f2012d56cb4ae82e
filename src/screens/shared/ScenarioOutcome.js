import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, SignalBadge } from '../../components/common';
import { spacing } from '../../constants/theme';
import { selectDollarMode } from '../../store';
import { describeOutcome } from '../../utils/describeScenario';

/** The signal of `figures`, followed by the ending balance or the year that the money runs out. */
export function ScenarioOutcome({ figures }) {
  const dollarMode = useSelector(selectDollarMode);

  return (
    <View style={styles.outcome}>
      <SignalBadge signal={figures.signal} />
      <AppText variant="bodyStrong" isNumeric>
        {describeOutcome(figures, dollarMode)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
