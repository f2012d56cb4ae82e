import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Hint } from '../../../components/common';
import { spacing } from '../../../constants/theme';
import { getTaxYears, isStateTaxEstimated } from '../../../engine';

function getRulesKey(stateCode, stateTaxYear) {
  if (!isStateTaxEstimated(stateCode)) return 'federalRules';
  return stateTaxYear === null ? 'noStateTax' : 'stateRules';
}

/** Says whose ages the rows show, and which year's tax rules the figures use. */
export function TableNotes({ plan }) {
  const { t } = useTranslation('withdrawals');
  const { stateCode } = plan.household;
  const taxYears = getTaxYears(stateCode);
  const rules = t(`table.${getRulesKey(stateCode, taxYears.state)}`, {
    ...taxYears,
    stateName: t(`forms:states.${stateCode}`),
  });
  const [first, second] = plan.people.map(({ displayLabel }) => displayLabel);

  return (
    <View style={styles.notes}>
      <Hint icon="scale-balance" isCompact>
        {second ? `${rules} ${t('table.ageOrder', { first, second })}` : rules}
      </Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
