import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button, OptionSheet, PersonAvatar, StatusBadge } from '../../components/common';
import { spacing } from '../../constants/theme';
import { selectPeople, selectUid } from '../../store';
import { formatCurrency } from '../../utils/format';
import { useCompactMatrix } from './useCompactMatrix';

/** Opens the Benefits editor; in a household of two it first asks for the person. */
export function EditBenefitsButton() {
  const { t } = useTranslation('socialSecurity');
  const navigation = useNavigation();
  const people = useSelector(selectPeople);
  const uid = useSelector(selectUid);
  const isNarrow = useCompactMatrix();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openEditor = (personId) => navigation.navigate('Benefits', { personId });

  const options = people.map(({ id, displayLabel, role, ownerId, ssPiaMonthly }) => ({
    value: id,
    label: displayLabel,
    description: ssPiaMonthly
      ? t('edit.amount', { amount: formatCurrency(ssPiaMonthly) })
      : t('edit.noAmount'),
    leading: <PersonAvatar name={displayLabel} role={role} size={36} />,
    trailing: ownerId !== uid && <StatusBadge tone="neutral" label={t('edit.readOnly')} />,
  }));

  return (
    <>
      <Button
        variant="text"
        isCompact
        label={t(isNarrow ? 'common:actions.edit' : 'edit.action')}
        accessibleName={t('edit.action')}
        onPress={() => (people.length > 1 ? setIsSheetVisible(true) : openEditor(people[0].id))}
        style={styles.button}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('edit.title')}
        options={options}
        onSelect={openEditor}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: -10, marginHorizontal: -spacing.md },
});
