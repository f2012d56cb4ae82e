import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { Icon } from '../../components/common';
import { darkColors, radii } from '../../constants/theme';

const LINE_COLORS = { owner: '#DDBBFF', spouse: '#74E4E4', joined: darkColors.onGradient };
const WIDTH = 390;
const HEIGHT = 170;
const MARKER_SIZE = 36;
const OWNER_PATH = 'M0 80H130C190 80 225 73 262 56';
const SPOUSE_PATH = 'M0 142C120 142 170 100 262 56';
const JOINED_CURVE = 'C305 35 345 20 390 8';

/** Centers a marker on the view box coordinates `x`, `y`. Markers stay round when the SVG stretches. */
function Marker({ x, y, color, children }) {
  const position = { left: `${(100 * x) / WIDTH}%`, top: `${(100 * y) / HEIGHT}%` };
  return <View style={[styles.marker, position, { backgroundColor: color }]}>{children}</View>;
}

/** Two lines that rise into one. It fills its parent. */
export function WelcomeIllustration() {
  const id = useId();
  const personIcon = <Icon name="account" size={22} color={darkColors.onPerson} />;

  const renderLine = (role, path) => (
    <>
      <Defs>
        <LinearGradient id={id + role} x1="0.4" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor={LINE_COLORS[role]} />
          <Stop offset="1" stopColor={LINE_COLORS.joined} />
        </LinearGradient>
      </Defs>
      <Path d={path} stroke={`url(#${id}${role})`} strokeWidth={4} fill="none" />
    </>
  );

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={`${id}area`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={LINE_COLORS.joined} stopOpacity={0.24} />
            <Stop offset="1" stopColor={LINE_COLORS.joined} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`${SPOUSE_PATH}${JOINED_CURVE}V${HEIGHT}H0Z`} fill={`url(#${id}area)`} />
        {renderLine('owner', OWNER_PATH)}
        {renderLine('spouse', SPOUSE_PATH)}
        <Path
          d={`M262 56${JOINED_CURVE}`}
          stroke={LINE_COLORS.joined}
          strokeWidth={4}
          fill="none"
        />
      </Svg>
      <Marker x={66} y={80} color={LINE_COLORS.owner}>
        {personIcon}
      </Marker>
      <Marker x={130} y={117} color={LINE_COLORS.spouse}>
        {personIcon}
      </Marker>
      <Marker x={262} y={56} color={darkColors.headerTrack}>
        <View style={styles.dot} />
      </Marker>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 16, height: 16, borderRadius: radii.full, backgroundColor: LINE_COLORS.joined },
});
