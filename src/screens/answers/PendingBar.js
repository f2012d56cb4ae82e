import { StyleSheet, View } from 'react-native';

import { useColor } from '../../components/theme/useAppTheme';
import { radii } from '../../constants/theme';

/** Placeholder over its parent, whose size it does not affect. */
export function PendingBar() {
  return <View style={[styles.bar, { backgroundColor: useColor('surfaceVariant') }]} />;
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, width: 132, height: 20, borderRadius: radii.full },
});
