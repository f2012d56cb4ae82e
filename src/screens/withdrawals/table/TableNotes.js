import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Hint } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { getTaxYears, isStateTaxEstimated } from '../../../engine';
import { describeTaxRules } from '../../../utils/describeTaxRules';

/** Says whose ages the rows show, and which year's tax rules the figures use. */
export function TableNotes({ plan }) {
  const { t } = useTranslation('withdrawals');
  const { stateCode } = plan.household;
  const hasNoIncomeTax = isStateTaxEstimated(stateCode) && getTaxYears(stateCode).state === null;
  const [first, second] = plan.people.map(({ displayLabel }) => displayLabel);
  const sentences = [
    describeTaxRules(stateCode),
    hasNoIncomeTax && t('table.noStateTax', { stateName: t(`forms:states.${stateCode}`) }),
    second && t('table.ageOrder', { first, second }),
  ];

  return (
    <View style={styles.notes}>
      <Hint icon="scale-balance" isCompact>
        {sentences.filter(Boolean).join(' ')}
      </Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
