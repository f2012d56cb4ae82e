import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Hint, InfoButton, PersonAvatar, ProgressBar } from '../../components/common';
import { spacing } from '../../constants/theme';
import { TONES } from '../../constants/tones';
import { formatCurrency } from '../../utils/format';
import { formatGroup } from '../../utils/formatGroup';
import { InfoSheet } from '../shared/InfoSheet';

const NOTES = [
  { key: 'higherLimit', flag: 'hasHigherLimit', icon: 'arrow-up-circle-outline' },
  { key: 'rothRequired', flag: 'requiresRothCatchUp', icon: 'alert-circle-outline' },
  { key: 'partial', flag: 'isPartial', icon: 'lock-outline' },
];

function CatchUpSheet({ alert, name, onClose }) {
  const { t } = useTranslation('tools');
  const { age, deferral, catchUp, contribution, room } = alert;
  const lines = [
    { label: t('catchUp.sheet.deferral'), amount: deferral },
    { label: t('catchUp.sheet.catchUp', { age }), amount: catchUp },
    { label: t('catchUp.sheet.contribution'), amount: -contribution },
  ];

  return (
    <InfoSheet
      articleId="catchUp"
      title={t('catchUp.sheet.title', { name })}
      figure={formatCurrency(room)}
      sentence={t('catchUp.sheet.sentence', { name, age })}
      groups={[formatGroup({ lines, total: { label: t('catchUp.sheet.total'), amount: room } }, t)]}
      onClose={onClose}
    />
  );
}

/** One person's room under the 401(k) limit. `alert` is an entry of `getCatchUpAlerts`. */
export function CatchUpAlert({ alert, person }) {
  const { t } = useTranslation('tools');
  const [isExplained, setIsExplained] = useState(false);
  const name = person.displayLabel;
  const noteValues = { name, threshold: formatCurrency(alert.rothWageThreshold) };

  return (
    <View style={styles.alert}>
      <View accessible style={styles.summary}>
        <View style={styles.group}>
          <PersonAvatar name={name} role={person.role} />
          <AppText variant="titleSmall" style={styles.shrink}>
            {name}
          </AppText>
        </View>
        <AppText color="textSecondary">
          <AppText variant="bodyStrong" isNumeric>
            {formatCurrency(alert.room)}
          </AppText>{' '}
          {t('catchUp.room')}
        </AppText>
      </View>
      <ProgressBar
        value={alert.fractionUsed}
        label={t('catchUp.progressLabel', { name })}
        color={TONES[person.role].color}
      />
      <View style={styles.group}>
        <AppText variant="caption" color="textSecondary" isNumeric style={styles.shrink}>
          {t('catchUp.usage', {
            contribution: formatCurrency(alert.contribution),
            limit: formatCurrency(alert.limit),
          })}
        </AppText>
        <InfoButton
          subject={t('catchUp.sheet.title', { name })}
          size={16}
          onPress={() => setIsExplained(true)}
        />
      </View>
      {NOTES.filter(({ flag }) => alert[flag]).map(({ key, icon }) => (
        <Hint key={key} icon={icon} isCompact>
          {t(`catchUp.${key}`, noteValues)}
        </Hint>
      ))}
      {isExplained && (
        <CatchUpSheet alert={alert} name={name} onClose={() => setIsExplained(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  alert: { gap: spacing.sm },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  group: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  shrink: { flexShrink: 1 },
});
