import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { AvatarPair, Touchable } from '../../components/common';
import { selectPeople } from '../../store';

/** The household's avatars, which open the Partner screen. */
export function HouseholdButton() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();

  return (
    <Touchable
      label={t('openPartner')}
      onPress={() => navigation.navigate('Partner')}
      style={styles.button}
    >
      <AvatarPair people={useSelector(selectPeople)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'flex-end', justifyContent: 'center' } });
