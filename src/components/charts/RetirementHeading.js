import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { truncateText } from '../../utils/truncateText';
import { AppText } from '../common/AppText';
import { PersonAvatar } from '../common/PersonAvatar';

const MAX_NAME_LENGTH = 10;

/** Avatar and "<name> retires at", followed by `children`. */
export function RetirementHeading({ name, role, style, children }) {
  const { t } = useTranslation('charts');

  return (
    <View style={[styles.heading, style]}>
      <PersonAvatar name={name} role={role} size={26} />
      <AppText variant="titleSmall" style={styles.text}>
        {t('retiresAt', { name: truncateText(name, MAX_NAME_LENGTH) })}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
