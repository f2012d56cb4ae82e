import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, SectionHeader } from '../../components/common';
import { useNarrowLayout } from '../../components/theme/useNarrowLayout';
import { useStackedLayout } from '../../components/theme/useStackedLayout';
import { spacing } from '../../constants/theme';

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
  const isNarrow = useNarrowLayout();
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
            <AppText
              variant="bodyStrong"
              align="center"
              maxFontSizeMultiplier={1.7}
              style={styles.label}
            >
              {t(`explore.${id}`)}
            </AppText>
          </Card>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 14 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, alignItems: 'center', gap: 6, paddingVertical: 14 },
});
