import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  AppText,
  EmptyState,
  FloatingActionButton,
  ListRow,
  Screen,
} from '../../components/common';
import { useNarrowLayout } from '../../components/theme/useNarrowLayout';
import { spacing } from '../../constants/theme';
import { useCountLimit } from '../../hooks/useCountLimit';
import { usePreviewedPartner } from '../../hooks/usePreviewedPartner';
import { useViewer } from '../../hooks/useViewer';
import {
  selectCashFlows,
  selectCurrentPerson,
  selectOwnAccounts,
  selectPlanInputs,
  setPartnerPreview,
} from '../../store';
import { formatCurrency } from '../../utils/format';
import { AccountsIllustration } from '../shared/AccountsIllustration';
import { RowCard } from '../shared/RowCard';
import { sumBalances } from './accountGroups';
import { AccountsPreview } from './AccountsPreview';
import { OwnAccountCards } from './OwnAccountCards';
import { PartnerAccountsCard } from './PartnerAccountsCard';

function HouseholdTotal({ accounts, label }) {
  const isNarrow = useNarrowLayout();

  return (
    <View accessible style={styles.total}>
      <AppText
        variant={isNarrow ? 'titleMedium' : 'titleLarge'}
        color="onGradient"
        isNumeric
        maxFontSizeMultiplier={1.1}
      >
        {formatCurrency(sumBalances(accounts))}
      </AppText>
      <AppText variant="caption" color="onGradientSecondary" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

function RelatedLinks({ navigation, hasAccounts }) {
  const { t } = useTranslation('accounts');
  const dispatch = useDispatch();
  const { partner, isSharing, names } = useViewer();
  const cashFlowCount = useSelector(selectCashFlows).length;

  return (
    <RowCard>
      <ListRow
        icon="swap-vertical"
        title={t('links.cashFlows')}
        subtitle={t('links.cashFlowsHint')}
        value={cashFlowCount > 0 && String(cashFlowCount)}
        onPress={() => navigation.navigate('CashFlows')}
      />
      {partner && hasAccounts && (
        <ListRow
          icon="eye-outline"
          title={t('links.preview', names)}
          subtitle={t('links.previewHint')}
          onPress={() => dispatch(setPartnerPreview(true))}
        />
      )}
      {!isSharing && (
        <ListRow
          icon="account-plus-outline"
          title={t('links.invite', names)}
          subtitle={t('links.inviteHint')}
          onPress={() => navigation.navigate('Partner')}
        />
      )}
    </RowCard>
  );
}

export function AccountListScreen({ navigation }) {
  const { t } = useTranslation('accounts');
  const { partner, isSharing, names } = useViewer();
  const person = useSelector(selectCurrentPerson);
  const plan = useSelector(selectPlanInputs);
  const ownCount = useSelector(selectOwnAccounts).length;
  const previewedPartner = usePreviewedPartner();
  const addAccount = useCountLimit('accounts', ownCount, () =>
    navigation.navigate('AccountEditor'),
  );
  const hasAccounts = ownCount > 0;

  if (!plan || !person) return null;
  if (previewedPartner) return <AccountsPreview person={person} />;

  return (
    <Screen
      title={t('list.title')}
      headerRight={
        plan.accounts.length > 0 && (
          <HouseholdTotal
            accounts={plan.accounts}
            label={t(partner ? 'list.totalTogether' : 'list.total')}
          />
        )
      }
      floatingButton={
        hasAccounts && <FloatingActionButton label={t('list.add')} onPress={addAccount} />
      }
    >
      {hasAccounts ? (
        <OwnAccountCards />
      ) : (
        <EmptyState
          illustration={<AccountsIllustration />}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('list.add'), icon: 'plus', onPress: addAccount }}
        />
      )}
      {isSharing && partner && <PartnerAccountsCard partner={partner} />}
      {hasAccounts && (
        <AppText color="textSecondary" style={styles.note}>
          {t(isSharing ? 'list.ownershipNote' : 'list.soloNote', names)}
        </AppText>
      )}
      <RelatedLinks navigation={navigation} hasAccounts={hasAccounts} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'flex-end', paddingRight: spacing.xs },
  note: { paddingLeft: spacing.xs, paddingRight: spacing.xxxl * 2, paddingVertical: spacing.xs },
});
