import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import {
  AppText,
  FloatingActionButton,
  HeaderButton,
  HeaderPill,
  Notice,
  Screen,
} from '../../components/common';
import { spacing } from '../../constants/theme';
import {
  selectActiveScenario,
  selectDollarMode,
  selectPlanInputs,
  selectScenarios,
} from '../../store';
import { PlanNotices } from '../shared/PlanNotices';
import { ScenarioCard } from './ScenarioCard';
import { ScenarioMenu } from './ScenarioMenu';
import { useAddScenario } from './useScenarioActions';

// Each rendered row costs one projection, so the render window is small.
const WINDOW_PROPS = { initialNumToRender: 5, maxToRenderPerBatch: 3, windowSize: 3 };

function ListFooter({ scenarioCount, onAddScenario, onAddAccount }) {
  const { t } = useTranslation('scenarios');
  const dollarMode = useSelector(selectDollarMode);
  const hasAccounts = useSelector((state) => selectPlanInputs(state)?.accounts.length > 0);

  return (
    <View style={styles.footer}>
      {!hasAccounts && (
        <Notice
          icon="wallet-plus-outline"
          title={t('noAccounts.title')}
          message={t('noAccounts.message')}
          action={{ label: t('noAccounts.action'), onPress: onAddAccount }}
        />
      )}
      {hasAccounts && scenarioCount === 1 && (
        <Notice
          icon="lightbulb-on-outline"
          title={t('list.first.title')}
          message={t('list.first.message')}
          action={{ label: t('list.first.action'), onPress: onAddScenario }}
        />
      )}
      {hasAccounts && (
        <>
          <AppText color="textSecondary" style={styles.note}>
            {t(`list.note.${dollarMode}`)}
          </AppText>
          <PlanNotices />
        </>
      )}
    </View>
  );
}

export function ScenarioListScreen({ navigation }) {
  const { t } = useTranslation('scenarios');
  const scenarios = useSelector(selectScenarios);
  const activeScenario = useSelector(selectActiveScenario);
  const addScenario = useAddScenario();
  const [menu, setMenu] = useState(null);
  const openMenu = useCallback((scenarioId) => setMenu({ scenarioId, step: 'menu' }), []);
  if (!activeScenario) return null;

  const menuScenario = scenarios.find(({ id }) => id === menu?.scenarioId);
  const isActive = ({ id }) => id === activeScenario.id;

  return (
    <>
      <Screen
        title={t('list.title')}
        headerRight={
          <HeaderButton
            icon="notebook-outline"
            label={t('list.decisions')}
            onPress={() => navigation.navigate('Decisions')}
          />
        }
        headerContent={
          <View style={styles.links}>
            <HeaderPill
              isWide
              icon="compare-horizontal"
              label={t('list.compare')}
              onPress={() => navigation.navigate('Compare')}
            />
            <HeaderPill
              isWide
              icon="view-grid-outline"
              label={t('list.ageMap')}
              onPress={() => navigation.navigate('AgeMap')}
            />
          </View>
        }
        floatingButton={<FloatingActionButton label={t('list.add')} onPress={addScenario} />}
        listProps={{
          ...WINDOW_PROPS,
          data: [activeScenario, ...scenarios.filter((scenario) => !isActive(scenario))],
          renderItem: ({ item }) => (
            <ScenarioCard scenario={item} isActive={isActive(item)} onOpenMenu={openMenu} />
          ),
          ListFooterComponent: (
            <ListFooter
              scenarioCount={scenarios.length}
              onAddScenario={addScenario}
              onAddAccount={() => navigation.navigate('AccountEditor')}
            />
          ),
        }}
      />
      {menuScenario && (
        <ScenarioMenu
          scenario={menuScenario}
          isActive={isActive(menuScenario)}
          step={menu.step}
          onStep={(step) => setMenu({ scenarioId: menuScenario.id, step })}
          onClose={() => setMenu(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', gap: spacing.sm },
  footer: { gap: spacing.md },
  note: { paddingHorizontal: spacing.xs },
});
