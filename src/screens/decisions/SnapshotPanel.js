import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, InsetPanel, KeyValueRow, SignalBadge } from '../../components/common';
import { spacing } from '../../constants/theme';
import { selectDollarMode, selectStartYear } from '../../store';
import { describeDollars, listSummaryRows } from '../../utils/snapshotRows';

/** The signal, ages, spending and outcome of `snapshot`, below `title`. */
export function SnapshotPanel({ snapshot, title }) {
  const dollarMode = useSelector(selectDollarMode);
  const currentYear = useSelector(selectStartYear);
  const hasFigures = snapshot.accounts.length > 0;
  const isInTodayDollars = dollarMode === 'today' && snapshot.startYear === currentYear;

  return (
    <InsetPanel>
      <View style={styles.heading}>
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {hasFigures && <SignalBadge signal={snapshot.figures.signal} />}
      </View>
      {listSummaryRows(snapshot, dollarMode).map(({ id, label, value }) => (
        <KeyValueRow key={id} label={label} value={value} />
      ))}
      {hasFigures && !isInTodayDollars && (
        <AppText variant="caption" color="textSecondary" align="right">
          {describeDollars(snapshot, { dollarMode, currentYear })}
        </AppText>
      )}
    </InsetPanel>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
