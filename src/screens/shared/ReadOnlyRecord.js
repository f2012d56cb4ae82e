import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconContainer, KeyValueRow, Metric, Notice, Screen } from '../../components/common';
import { spacing, wrappingFill } from '../../constants/theme';
import { formatDate } from '../../utils/format';
import { RowCard } from './RowCard';

/**
 * A screen that shows `record` of the person `owner`. `metric` is the props of a `Metric`, and each
 * of `rows` is `{ label, value }` or false.
 */
export function ReadOnlyRecord({ record, owner, icon, metric, rows, onBack }) {
  const { t } = useTranslation('accounts');
  const name = owner.displayLabel;

  return (
    <Screen title={record.name} subtitle={t('detail.ownedBy', { name })} onBack={onBack}>
      <Card>
        <View style={styles.summary}>
          <Metric size="large" style={styles.metric} {...metric} />
          <IconContainer name={icon} tone={owner.role} size={52} />
        </View>
      </Card>
      <RowCard inset={0}>
        {rows.filter(Boolean).map((row) => (
          <View key={row.label} style={styles.row}>
            <KeyValueRow {...row} />
          </View>
        ))}
      </RowCard>
      <Notice
        icon="lock-outline"
        title={t('detail.readOnly', { name })}
        message={t('detail.updated', { date: formatDate(record.updatedAt) })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  metric: wrappingFill,
  row: { paddingVertical: 14 },
});
