import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { STRATEGIES } from '../../../functions/shared/limits';
import { Card, Hint } from '../../components/common';
import {
  CurrencyField,
  FieldRow,
  NumberField,
  PercentField,
  SelectField,
  SwitchField,
} from '../../components/forms';

function PersonAgeFields({ person }) {
  const { t } = useTranslation('scenarios');
  const { role, name, hasRetired, hasClaimed, isClaimFixed, claimAge, claimOptions } = person;

  return (
    <>
      {!(hasRetired && isClaimFixed) && (
        <FieldRow>
          {!hasRetired && (
            <NumberField name={`retireAges.${role}`} label={t('assumptions.retireAge', { name })} />
          )}
          {!isClaimFixed && (
            <SelectField
              name={`claimAges.${role}`}
              label={t('assumptions.claimAge', { name })}
              options={claimOptions.map((age) => ({ value: age, label: String(age) }))}
            />
          )}
        </FieldRow>
      )}
      {hasRetired && <Hint icon="lock-outline">{t('editor.retired', { name })}</Hint>}
      {isClaimFixed && (
        <Hint icon="lock-outline">
          {t(hasClaimed ? 'editor.claimed' : 'editor.claimPassed', { name, age: claimAge })}
        </Hint>
      )}
    </>
  );
}

/** The cards of a scenario's assumptions. `people` is the result of `listFormPeople`. */
export function ScenarioFields({ people }) {
  const { t } = useTranslation('scenarios');
  const strategy = useWatch({ name: 'strategy' });
  const describeStrategy = (value) => t(`withdrawals:strategies.descriptions.${value}`);
  const hasClaimChoice = people.some(({ isClaimFixed }) => !isClaimFixed);

  return (
    <>
      <Card title={t('editor.ages')} subtitle={hasClaimChoice && t('editor.claimHint')}>
        {people.map((person) => (
          <PersonAgeFields key={person.id} person={person} />
        ))}
      </Card>
      <Card title={t('editor.money')}>
        <CurrencyField
          name="annualSpending"
          label={t('editor.spending')}
          hint={t('editor.spendingHint')}
        />
        <PercentField
          isSigned
          name="returnOverridePct"
          label={t('editor.returnOverride')}
          hint={t('editor.returnOverrideHint')}
        />
      </Card>
      <Card title={t('editor.withdrawals')}>
        <SelectField
          name="strategy"
          label={t('assumptions.strategy')}
          hint={describeStrategy(strategy)}
          options={STRATEGIES.map((value) => ({
            value,
            label: t(`withdrawals:strategies.names.${value}`),
            description: describeStrategy(value),
          }))}
        />
        <SwitchField
          name="keepsSubsidy"
          label={t('assumptions.keepsSubsidy')}
          hint={t('editor.subsidyHint')}
        />
      </Card>
    </>
  );
}
