import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Card, Hint, Icon, Notice, SignalBadge } from '../../components/common';
import { spacing } from '../../constants/theme';
import { useScenarioResult } from '../../hooks/useScenarioResult';
import { selectDollarMode } from '../../store';
import { ComparisonTable } from '../shared/ComparisonTable';
import { compareWithNow } from './compareWithNow';

function LabeledSignal({ label, signal }) {
  return (
    <View accessible style={styles.signal}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <SignalBadge signal={signal} />
    </View>
  );
}

/**
 * Compares `snapshot` with the scenario `scenarioId` as it is now. `isShared` says that `snapshot`
 * is the shared copy, which is compared with the shared view of the plan.
 */
export function ThenAndNow({ scenarioId, snapshot, isShared }) {
  const { t } = useTranslation('decisions');
  const dollarMode = useSelector(selectDollarMode);
  const now = useScenarioResult(scenarioId, { isShared });

  if (!now || now.plan.accounts.length === 0) {
    return (
      <Notice
        icon="history"
        title={t('thenAndNow.goneTitle')}
        message={t(now ? 'thenAndNow.noAccountsMessage' : 'thenAndNow.goneMessage', {
          name: snapshot.scenario.name,
        })}
      />
    );
  }

  const { figureRows, changedRows, notes } = compareWithNow(snapshot, now, dollarMode);
  const columns = [t('thenAndNow.then'), t('thenAndNow.now')];
  const hints = [
    ...notes,
    isShared && t('thenAndNow.shared'),
    changedRows.length === 0 && t('thenAndNow.unchanged'),
  ].filter(Boolean);

  return (
    <>
      <Card title={t('thenAndNow.title')} headerRight={t(`common:dollars.caption.${dollarMode}`)}>
        <View style={styles.signals}>
          <LabeledSignal label={columns[0]} signal={snapshot.figures.signal} />
          <Icon name="arrow-right" size={18} />
          <LabeledSignal label={columns[1]} signal={now.figures.signal} />
        </View>
        <ComparisonTable hasDifference columns={columns} rows={figureRows} />
        {hints.map((hint) => (
          <Hint key={hint} icon="information-outline" isCompact>
            {hint}
          </Hint>
        ))}
      </Card>
      {changedRows.length > 0 && (
        <Card padding="rows" title={t('thenAndNow.changed')}>
          <ComparisonTable columns={columns} rows={changedRows} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  signals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  signal: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
