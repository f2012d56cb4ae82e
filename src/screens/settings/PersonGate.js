import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EmptyState, Screen } from '../../components/common';
import { selectActiveScenario, selectPeople, selectToday } from '../../store';
import { selectPersonAccess } from './personAccess';
import { PersonSummaryScreen } from './PersonSummaryScreen';

/**
 * Renders `Editor` for a person whom the user may edit, a summary for a partner who has joined,
 * and an explanation once `personId` names nobody.
 */
export function PersonGate({ personId, Editor }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const scenario = useSelector(selectActiveScenario);
  const person = useSelector(selectPeople).find(({ id }) => id === personId);
  const access = useSelector((state) => person && selectPersonAccess(state, person));

  if (!person || !scenario) {
    return (
      <Screen title={t('profile.goneHeading')} onClose={navigation.goBack}>
        <EmptyState
          icon="account-off-outline"
          title={t('profile.goneTitle')}
          message={t('profile.goneMessage')}
          action={{ label: t('common:actions.back'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  if (access === 'readOnly') return <PersonSummaryScreen person={person} today={today} />;
  return (
    <Editor key={person.id} person={person} scenario={scenario} access={access} today={today} />
  );
}
