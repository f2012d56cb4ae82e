import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { Card, Divider, HeaderButton, Hint, Screen } from '../../components/common';
import { spacing } from '../../constants/theme';
import { usePlanNotices } from '../../hooks/usePlanNotices';
import { selectActivePlan, selectActiveProjection } from '../../store';
import { useExplanation } from '../explanations/useExplanation';
import { DollarModeToggle } from '../shared/DollarModeToggle';
import { NoAccountsState } from './NoAccountsState';
import { StrategyMenu } from './StrategyMenu';
import { ScrollHint } from './table/ScrollHint';
import { TableBody } from './table/TableBody';
import { TableHeader } from './table/TableHeader';
import { TableNotes } from './table/TableNotes';
import { useTable } from './table/useTable';
import { useScrollPosition } from './useScrollPosition';

/** The notices of data that the figures leave out. Only their titles fit above the table. */
const OMISSION_NOTICE_IDS = ['hiddenAssets', 'stateTax', 'leftOut'];

function FullScreenTable({ plan, projection, onExplain }) {
  const table = useTable(plan, projection);
  const { offset, onScroll } = useScrollPosition();
  const notices = usePlanNotices().filter(({ id }) => OMISSION_NOTICE_IDS.includes(id));

  return (
    <Card padding="none" style={styles.card}>
      <View style={styles.controls}>
        <StrategyMenu scenario={plan.scenario} />
        <DollarModeToggle />
      </View>
      {notices.map(({ id, icon, title }) => (
        <View key={id} style={styles.notice}>
          <Hint icon={icon} isCompact>
            {title}
          </Hint>
        </View>
      ))}
      <TableHeader table={table} onExplain={onExplain} />
      <Animated.ScrollView onScroll={onScroll} scrollEventThrottle={16}>
        <TableBody table={table} scrollOffset={offset} onExplain={onExplain} />
        <TableNotes plan={plan} />
      </Animated.ScrollView>
      <Divider />
      <ScrollHint table={table} />
    </Card>
  );
}

export function AnnualTableScreen({ navigation }) {
  const { t } = useTranslation('withdrawals');
  const plan = useSelector(selectActivePlan);
  const projection = useSelector(selectActiveProjection);
  const { openExplanation, explanationSheet } = useExplanation(plan, projection);
  const hasAccounts = plan?.accounts.length > 0;

  return (
    <Screen
      title={t('table.title')}
      subtitle={t('table.subtitle')}
      onBack={navigation.goBack}
      headerRight={
        <HeaderButton
          icon="information-outline"
          label={t('common:explain', { subject: t('table.title') })}
          onPress={() => openExplanation({ figure: 'year' })}
        />
      }
      isScrollable={!hasAccounts}
    >
      {hasAccounts ? (
        <FullScreenTable plan={plan} projection={projection} onExplain={openExplanation} />
      ) : (
        <NoAccountsState />
      )}
      {explanationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 6,
    paddingLeft: 10,
    paddingRight: 6,
  },
  notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
