import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ListRow, PendingBadge, PersonAvatar } from '../../components/common';
import { useIsPending } from '../../hooks/useIsPending';
import { selectPeople, selectQueuedCallId } from '../../store';
import { RowCard } from '../shared/RowCard';
import { selectPersonAccess } from './personAccess';

function PersonRow({ person }) {
  const { t } = useTranslation('settings', { keyPrefix: 'more' });
  const navigation = useNavigation();
  const access = useSelector((state) => selectPersonAccess(state, person));
  const isPending = useIsPending(person.id);

  return (
    <ListRow
      leading={<PersonAvatar name={person.displayLabel} role={person.role} size={40} />}
      title={person.displayLabel}
      value={!isPending && t(access)}
      trailing={isPending && <PendingBadge />}
      onPress={() => navigation.navigate('Profile', { personId: person.id })}
    />
  );
}

function AddPartnerRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'more' });
  const navigation = useNavigation();
  const isQueued = Boolean(useSelector((state) => selectQueuedCallId(state, 'addPartner')));
  const rowProps = isQueued
    ? { title: t('addingPartner'), trailing: <PendingBadge /> }
    : {
        title: t('addPartner'),
        subtitle: t('addPartnerHint'),
        onPress: () => navigation.navigate('Profile'),
      };

  return <ListRow icon="account-plus-outline" tone="spouse" {...rowProps} />;
}

export function ProfileLinks() {
  const people = useSelector(selectPeople);

  return (
    <RowCard>
      {people.map((person) => (
        <PersonRow key={person.id} person={person} />
      ))}
      {people.length === 1 && <AddPartnerRow />}
    </RowCard>
  );
}
