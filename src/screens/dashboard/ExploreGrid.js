import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Card, Icon, SectionHeader } from '../../components/common';
import { useStackedLayout } from '../../components/theme/useStackedLayout';
import { spacing } from '../../constants/theme';

const MIN_THREE_COLUMN_WIDTH = 375;

function getIncomeRoute(segment) {
  return ['Income', { screen: 'IncomeHome', params: { segment } }];
}

const DESTINATIONS = [
  { id: 'accounts', icon: 'wallet-outline', route: ['Accounts', { screen: 'AccountList' }] },
  { id: 'scenarios', icon: 'layers-outline', route: ['Scenarios', { screen: 'ScenarioList' }] },
  { id: 'withdrawals', icon: 'cash-multiple', route: getIncomeRoute('withdrawals') },
  { id: 'socialSecurity', icon: 'bank-outline', route: getIncomeRoute('socialSecurity') },
  { id: 'tools', icon: 'calculator-variant-outline', route: ['Tools'] },
  { id: 'faq', icon: 'help-circle-outline', route: ['Faq'] },
];

export function ExploreGrid() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const isNarrow = useWindowDimensions().width < MIN_THREE_COLUMN_WIDTH;
  const flexBasis = useStackedLayout() || isNarrow ? '45%' : '30%';

  return (
    <>
      <SectionHeader title={t('explore.title')} />
      <View style={styles.grid}>
        {DESTINATIONS.map(({ id, icon, route }) => (
          <Card
            key={id}
            padding="none"
            onPress={() => navigation.navigate(...route)}
            style={[styles.tile, { flexBasis }]}
          >
            <Icon name={icon} size={26} color="primary" />
            <AppText variant="bodyStrong" align="center">
              {t(`explore.${id}`)}
            </AppText>
          </Card>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, alignItems: 'center', gap: 6, paddingVertical: 14 },
});
