import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, Hint, Notice } from '../../components/common';
import { spacing } from '../../constants/theme';
import { selectPartnerPerson } from '../../store';
import { SwitchRow } from '../shared/SwitchRow';

/** Says whose view the files hold. `onChange(includesPrivate)` is absent if nothing is private. */
export function ExportScopeCard({ includesPrivate, isEmpty, onChange }) {
  const { t } = useTranslation('userData');
  const name = useSelector(selectPartnerPerson)?.displayLabel;
  const sharedMessage = isEmpty
    ? t('export.unshared')
    : t('export.scope.shared', { name, context: name ? undefined : 'solo' });

  return (
    <Card style={[styles.card, onChange && styles.switchCard]}>
      {onChange ? (
        <>
          <SwitchRow
            isOn={includesPrivate}
            icon={includesPrivate ? 'lock-open-variant-outline' : 'lock-outline'}
            title={t('export.scope.switch')}
            onPress={() => onChange(!includesPrivate)}
          />
          {includesPrivate ? (
            <Notice tone="warning" message={t('export.scope.own')} />
          ) : (
            <Notice icon="shield-check-outline" message={sharedMessage} />
          )}
        </>
      ) : (
        <Notice icon="eye-outline" message={t('export.scope.allOpen')} />
      )}
      <Hint icon="card-account-details-outline" isCompact>
        {t('export.scope.personal')}
      </Hint>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  switchCard: { paddingTop: spacing.sm },
});
