import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button, ConfirmDialog } from '../../components/common';
import { FormScreen, useAppForm } from '../../components/forms';
import { useFinishEditing } from '../../hooks/useFinishEditing';
import { addPartner, removePartner, selectToday } from '../../store';
import { applyScenarioAges } from './personEdits';
import { PersonGate } from './PersonGate';
import { ProfileFields } from './ProfileFields';
import { createProfileSchema, getProfileValues } from './profileForm';
import { ScenarioAgesNotice } from './ScenarioAgesNotice';
import { useSavePerson } from './useSavePerson';

function useProfileForm(person, today) {
  return useAppForm({
    createSchema: (values) => createProfileSchema(values, today),
    defaultValues: getProfileValues(person, today),
  });
}

function RemovePartnerButton({ form, person }) {
  const { t } = useTranslation('settings', { keyPrefix: 'profile.remove' });
  const dispatch = useDispatch();
  const finishEditing = useFinishEditing(form);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = person.displayLabel;

  function confirmRemoval() {
    setIsConfirming(false);
    finishEditing(dispatch(removePartner({ personId: person.id })), t('queued', { name }));
  }

  return (
    <>
      <Button
        variant="destructive"
        label={t('action', { name })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('title', { name })}
        message={t('message')}
        confirmLabel={t('confirm')}
        isDestructive
        onConfirm={confirmRemoval}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

function ProfileEditor({ person, scenario, access, today }) {
  const { t } = useTranslation('settings', { keyPrefix: 'profile' });
  const navigation = useNavigation();
  const form = useProfileForm(applyScenarioAges(person, scenario), today);
  const savePersonFields = useSavePerson(form, person, t('saved'));
  const isPartner = access === 'placeholder';

  return (
    <FormScreen
      form={form}
      title={isPartner ? person.displayLabel : t('title')}
      subtitle={t(`subtitle.${access}`)}
      onClose={navigation.goBack}
      onSubmit={savePersonFields}
    >
      <ProfileFields today={today} isPartner={isPartner}>
        <ScenarioAgesNotice person={person} scenario={scenario} />
      </ProfileFields>
      {isPartner && <RemovePartnerButton form={form} person={person} />}
    </FormScreen>
  );
}

function NewPartnerEditor() {
  const { t } = useTranslation('settings', { keyPrefix: 'profile' });
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const form = useProfileForm(null, today);
  const finishEditing = useFinishEditing(form);

  function submitPartner(person) {
    finishEditing(dispatch(addPartner({ person })), t('adding', { name: person.displayLabel }));
  }

  return (
    <FormScreen
      form={form}
      title={t('addTitle')}
      subtitle={t('addSubtitle')}
      submitLabel={t('addAction')}
      onClose={navigation.goBack}
      onSubmit={submitPartner}
    >
      <ProfileFields today={today} isPartner />
    </FormScreen>
  );
}

/** Edits the person `personId`, or adds a placeholder partner when that param is absent. */
export function ProfileScreen({ route }) {
  const personId = route.params?.personId;
  return personId ? (
    <PersonGate personId={personId} Editor={ProfileEditor} />
  ) : (
    <NewPartnerEditor />
  );
}
