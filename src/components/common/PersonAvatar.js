import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../constants/theme';
import { TONES } from '../../constants/tones';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';

const RING_WIDTH = 2;

/**
 * Decorative circle with the initial of `name`, in the color of `role` (`owner` or `spouse`).
 * `ringColor` is the token of an optional border, such as `onGradient` in a header.
 */
export const PersonAvatar = memo(function PersonAvatar({
  name,
  role,
  size = 26,
  ringColor,
  style,
}) {
  const { colors } = useAppTheme();
  const [initial = ''] = name.trim();
  const fontSize = Math.max(12, Math.round(size * 0.42));

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: colors[TONES[role].color] },
        ringColor && { borderWidth: RING_WIDTH, borderColor: colors[ringColor] },
        style,
      ]}
    >
      <AppText
        color="onPerson"
        allowFontScaling={false}
        style={[styles.initial, { fontSize, lineHeight: Math.round(fontSize * 1.25) }]}
      >
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
});

/** Overlapping avatars of one or two `people`, each `{ displayLabel, role }`. */
export function AvatarPair({ people, size = 38, ringColor = 'onGradient' }) {
  return (
    <View style={styles.pair}>
      {people.map(({ displayLabel, role }, index) => (
        <PersonAvatar
          key={role}
          name={displayLabel}
          role={role}
          size={size}
          ringColor={ringColor}
          style={index > 0 && { marginLeft: -size * 0.2 }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  initial: { fontWeight: '700' },
  pair: { flexDirection: 'row' },
});
