import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { PersonAvatar } from '../common/PersonAvatar';

/** Avatar and "<name> retires at", followed by `children`. */
export function RetirementHeading({ name, role, style, children }) {
  const { t } = useTranslation('charts');

  return (
    <View style={[styles.heading, style]}>
      <PersonAvatar name={name} role={role} size={26} />
      <AppText variant="titleSmall" numberOfLines={1} ellipsizeMode="middle" style={styles.text}>
        {t('retiresAt', { name })}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
