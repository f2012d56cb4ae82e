import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ListRow, Screen } from '../../components/common';
import { FormScreen, useAppForm } from '../../components/forms';
import { useFinishEditing } from '../../hooks/useFinishEditing';
import {
  saveAssumptions,
  selectActiveScenario,
  selectHousehold,
  selectIsPlanOwner,
  selectPeople,
  selectToday,
} from '../../store';
import { formatCurrency } from '../../utils/format';
import { RowCard } from '../shared/RowCard';
import { AssumptionsFields } from './AssumptionsFields';
import { createAssumptionsSchema } from './assumptionsForm';
import { AssumptionsSummary } from './AssumptionsSummary';

/** Spending is a scenario field, but users look for it among the assumptions. */
function SpendingLink() {
  const { t } = useTranslation('settings', { keyPrefix: 'assumptions' });
  const navigation = useNavigation();
  const scenario = useSelector(selectActiveScenario);
  if (!scenario) return null;

  const openEditor = () => navigation.navigate('ScenarioEditor', { scenarioId: scenario.id });
  return (
    <RowCard>
      <ListRow
        icon="wallet-outline"
        title={t('spending')}
        subtitle={t('spendingSource', { name: scenario.name })}
        amount={formatCurrency(scenario.annualSpending)}
        onPress={scenario.isOwn ? openEditor : undefined}
      />
    </RowCard>
  );
}

function AssumptionsEditor({ household, people, ...screenProps }) {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const form = useAppForm({
    schema: createAssumptionsSchema(people, today),
    defaultValues: household,
  });
  const finishEditing = useFinishEditing(form);

  return (
    <FormScreen
      {...screenProps}
      form={form}
      onSubmit={(values) =>
        finishEditing(dispatch(saveAssumptions(values)), t('assumptions.saved'))
      }
    >
      <AssumptionsFields isCouple={people.length > 1} />
      <SpendingLink />
    </FormScreen>
  );
}

export function AssumptionsScreen({ navigation }) {
  const { t } = useTranslation('settings', { keyPrefix: 'assumptions' });
  const household = useSelector(selectHousehold);
  const people = useSelector(selectPeople);
  const isPlanOwner = useSelector(selectIsPlanOwner);
  const screenProps = { title: t('title'), subtitle: t('subtitle'), onClose: navigation.goBack };

  if (!household) return null;
  if (isPlanOwner) {
    // The server resets the filing status when the number of people changes.
    const key = `${household.id}/${people.length}`;
    return <AssumptionsEditor key={key} household={household} people={people} {...screenProps} />;
  }
  return (
    <Screen {...screenProps}>
      <AssumptionsSummary household={household} ownerName={people[0].displayLabel} />
      <SpendingLink />
    </Screen>
  );
}
