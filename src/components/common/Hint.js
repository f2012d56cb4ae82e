import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Secondary text beside an `icon`. `isCompact` selects the caption size. */
export function Hint({ icon, iconColor, isCompact, children }) {
  return (
    <View style={styles.hint}>
      <Icon name={icon} size={isCompact ? 17 : 22} color={iconColor} />
      <AppText variant={isCompact ? 'caption' : 'body'} color="textSecondary" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
