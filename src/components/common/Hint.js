import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { LineIcon } from './LineIcon';

/** Secondary text beside an `icon`. `isCompact` selects the caption size. */
export function Hint({ icon, iconColor, isCompact, children }) {
  const variant = isCompact ? 'caption' : 'body';

  return (
    <View style={styles.hint}>
      <LineIcon variant={variant} name={icon} size={isCompact ? 17 : 22} color={iconColor} />
      <AppText variant={variant} color="textSecondary" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
