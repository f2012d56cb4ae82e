import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { HeaderPill } from '../src/components/common';
import { spacing } from '../src/constants/theme';
import { selectAppStatus, signIn } from '../src/store';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

/** One-tap sign-in as a seeded user, shown while signed out. */
export function TestLoginMenu() {
  const dispatch = useDispatch();
  const status = useSelector(selectAppStatus);
  const { top } = useSafeAreaInsets();
  if (status !== 'signedOut') return null;

  return (
    <View style={[styles.menu, { top: top + spacing.xs }]}>
      {Object.values(TEST_LOGINS).map(({ label, email }) => (
        <HeaderPill
          key={email}
          label={label}
          onPress={() => dispatch(signIn({ email, password: TEST_PASSWORD }))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', right: spacing.sm, flexDirection: 'row', gap: spacing.xs },
});
