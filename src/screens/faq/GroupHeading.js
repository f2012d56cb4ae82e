import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText, IconContainer } from '../../components/common';
import { GROUP_ICONS } from './articles';

export function GroupHeading({ groupId }) {
  const { t } = useTranslation('faq');

  return (
    <View style={styles.heading}>
      <IconContainer name={GROUP_ICONS[groupId]} size={32} />
      <AppText role="heading" variant="titleSmall" color="primary" style={styles.title}>
        {t(`groups.${groupId}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
