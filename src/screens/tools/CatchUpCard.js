import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText, Button, Card, Hint, IconContainer, OptionSheet } from '../../components/common';
import { spacing } from '../../constants/theme';
import { useCatchUpAlerts } from '../../hooks/useCatchUpAlerts';
import { selectCurrentPerson, selectOwnAccounts } from '../../store';
import { formatYearlyAmount } from '../../utils/formatText';
import { CatchUpAlert } from './CatchUpAlert';

function getTitleContext(alerts, currentPersonId) {
  if (alerts.length === 0) return 'none';
  if (alerts.length > 1) return 'both';
  return alerts[0].personId === currentPersonId ? 'self' : 'partner';
}

/** Opens the editor of the alert's 401(k), if the user owns one, asking which when they own several. */
function UpdateButton({ alert, label }) {
  const { t } = useTranslation('tools');
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const accounts = useSelector(selectOwnAccounts).filter(({ id }) => alert.accountIds.includes(id));
  const openEditor = (accountId) => navigation.navigate('AccountEditor', { accountId });
  if (accounts.length === 0) return null;

  return (
    <>
      <Button
        variant="tonal"
        isCompact
        label={label}
        onPress={() => (accounts.length > 1 ? setIsSheetVisible(true) : openEditor(accounts[0].id))}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('catchUp.accountSheetTitle')}
        options={accounts.map(({ id, name, annualContribution }) => ({
          value: id,
          label: name,
          amount: formatYearlyAmount(annualContribution),
        }))}
        onSelect={openEditor}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function CatchUpCard({ people }) {
  const { t } = useTranslation('tools');
  const { alerts, unknownPersonIds } = useCatchUpAlerts();
  const currentPersonId = useSelector(selectCurrentPerson)?.id;
  const findPerson = (personId) => people.find(({ id }) => id === personId);
  const getName = (personId) => findPerson(personId)?.displayLabel;
  const context = getTitleContext(alerts, currentPersonId);
  const hasAlerts = alerts.length > 0;

  return (
    <Card>
      <View style={styles.heading}>
        <IconContainer
          name={hasAlerts ? 'bell-ring-outline' : 'bell-outline'}
          tone={hasAlerts ? 'yellow' : 'neutral'}
        />
        <View style={styles.headingText}>
          <AppText role="heading" variant="titleMedium" style={styles.title}>
            {t('catchUp.title', { context, name: getName(alerts[0]?.personId) })}
          </AppText>
          <AppText color="textSecondary">{t('catchUp.subtitle', { context })}</AppText>
        </View>
      </View>
      {alerts.map((alert) => (
        <CatchUpAlert key={alert.personId} alert={alert} person={findPerson(alert.personId)} />
      ))}
      {unknownPersonIds.map((personId) => (
        <Hint key={personId} icon="lock-outline" isCompact>
          {t('catchUp.unknown', { name: getName(personId) })}
        </Hint>
      ))}
      {alerts.map((alert) => (
        <UpdateButton
          key={`update-${alert.personId}`}
          alert={alert}
          label={
            alert.personId === currentPersonId
              ? t('catchUp.update')
              : t('catchUp.updateForPartner', { name: getName(alert.personId) })
          }
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingText: { flex: 1 },
  title: { fontWeight: '700' },
});
