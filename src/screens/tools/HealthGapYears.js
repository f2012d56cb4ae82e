import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, KeyValueRow } from '../../components/common';
import { spacing } from '../../constants/theme';
import { MONTHS_PER_YEAR } from '../../engine/dates';
import { formatCurrency } from '../../utils/format';
import { RowCard } from '../shared/RowCard';

function YearRow({ gapYear, people }) {
  const { t } = useTranslation('tools');
  const { year, enrollees, premium, subsidy, netCost } = gapYear;
  const describeEnrollee = ({ personId, age, monthCount }) => {
    const name = people.find(({ id }) => id === personId).displayLabel;
    return monthCount < MONTHS_PER_YEAR
      ? t('healthGap.years.enrolleeMonths', { name, age, count: monthCount })
      : t('healthGap.years.enrollee', { name, age });
  };

  return (
    <View style={styles.row}>
      <KeyValueRow
        label={
          <AppText>
            <AppText variant="bodyStrong">{year}</AppText>
            {' · '}
            {enrollees.map(describeEnrollee).join(', ')}
          </AppText>
        }
        value={netCost === null ? t('common:notEstimated') : formatCurrency(netCost)}
      />
      <AppText variant="caption" color="textSecondary" isNumeric>
        {t(subsidy > 0 ? 'healthGap.years.premiumLessSubsidy' : 'healthGap.years.premium', {
          premium: formatCurrency(premium),
          subsidy: formatCurrency(subsidy),
        })}
      </AppText>
    </View>
  );
}

/** The `years` of an `estimateHealthGap` result. */
export function HealthGapYears({ years, people }) {
  const { t } = useTranslation('tools');

  return (
    <RowCard
      inset={0}
      title={t('healthGap.years.title')}
      headerRight={t('healthGap.years.caption')}
    >
      {years.map((gapYear) => (
        <YearRow key={gapYear.year} gapYear={gapYear} people={people} />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.md },
});
