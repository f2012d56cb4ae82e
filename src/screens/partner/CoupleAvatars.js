import { StyleSheet, View } from 'react-native';

import { Icon, PersonAvatar } from '../../components/common';
import { useAppTheme } from '../../components/theme/useAppTheme';
import { spacing } from '../../constants/theme';

const AVATAR_SIZE = 64;
const DOT_COUNT = 5;

function MemberAvatar({ person }) {
  const { colors } = useAppTheme();
  if (!person) {
    const fill = { borderColor: colors.onGradient, backgroundColor: colors.headerControl };
    return (
      <View style={[styles.vacant, fill]}>
        <Icon name="account-plus-outline" size={28} color="onGradient" />
      </View>
    );
  }
  const { displayLabel, role } = person;
  return <PersonAvatar name={displayLabel} role={role} size={AVATAR_SIZE} ringColor="onGradient" />;
}

/** Header drawing of two `{ displayLabel, role }`. Without `second`, the link is dotted. */
export function CoupleAvatars({ first, second }) {
  const fill = { backgroundColor: useAppTheme().colors.onGradient };

  return (
    <View aria-hidden style={styles.row}>
      <MemberAvatar person={first} />
      {second ? (
        <View style={styles.link}>
          <View style={[styles.line, fill]} />
          <Icon name="heart" size={22} color="onGradient" />
          <View style={[styles.line, fill]} />
        </View>
      ) : (
        <View style={styles.link}>
          {Array.from({ length: DOT_COUNT }, (_, index) => (
            <View key={index} style={[styles.dot, fill]} />
          ))}
        </View>
      )}
      <MemberAvatar person={second} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  link: { width: 56, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  dot: { width: 4, height: 4, borderRadius: 2 },
  line: { width: 13, height: 2, borderRadius: 1 },
  vacant: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: AVATAR_SIZE / 2,
    borderWidth: 2,
    borderStyle: 'dashed',
  },
});
