import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common';
import { FormScreen, useAppForm } from '../../components/forms';
import { SocialSecurityFields } from '../../components/person';
import {
  createSocialSecuritySchema,
  getSocialSecurityValues,
} from '../../utils/socialSecurityForm';
import { applyScenarioAges } from './personEdits';
import { PersonGate } from './PersonGate';
import { ScenarioAgesNotice } from './ScenarioAgesNotice';
import { useSavePerson } from './useSavePerson';

function BenefitsEditor({ person, scenario, today }) {
  const { t } = useTranslation('settings', { keyPrefix: 'benefits' });
  const navigation = useNavigation();
  const form = useAppForm({
    createSchema: (values) =>
      createSocialSecuritySchema(values, { birthDate: person.birthDate, today }),
    defaultValues: getSocialSecurityValues(applyScenarioAges(person, scenario), today),
  });
  const savePersonFields = useSavePerson(form, person, t('saved'));

  return (
    <FormScreen
      form={form}
      title={t('title')}
      subtitle={person.displayLabel}
      onClose={navigation.goBack}
      onSubmit={savePersonFields}
    >
      <Card>
        <SocialSecurityFields />
      </Card>
      <ScenarioAgesNotice person={person} scenario={{ ...scenario, retireAges: {} }} />
    </FormScreen>
  );
}

/** Edits only the Social Security of the person `personId`. */
export function BenefitsScreen({ route }) {
  return <PersonGate personId={route.params.personId} Editor={BenefitsEditor} />;
}
