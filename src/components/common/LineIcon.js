import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { typography } from '../../constants/theme';
import { DEFAULT_MAX_FONT_SCALE } from './AppText';
import { Icon } from './Icon';

/** An `Icon` centered on the first line of the adjacent text, which has the type `variant`. */
export function LineIcon({
  variant = 'body',
  maxFontScale = DEFAULT_MAX_FONT_SCALE,
  ...iconProps
}) {
  const { fontScale } = useWindowDimensions();
  const height = typography[variant].lineHeight * Math.min(fontScale, maxFontScale);

  return (
    <View style={[styles.line, { height }]}>
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
});
