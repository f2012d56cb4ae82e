import { memo, useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useAppTheme } from '../theme/useAppTheme';
import { createAreaPath, createLinePath } from './plot';

export function SolidLine({ coordinates, color, strokeWidth = 3, testID }) {
  return (
    <Path
      testID={testID}
      d={createLinePath(coordinates)}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export const DashedLine = memo(function DashedLine({ coordinates, testID }) {
  const { colors } = useAppTheme();

  return (
    <Path
      testID={testID}
      d={createLinePath(coordinates)}
      fill="none"
      stroke={colors.chartBaseline}
      strokeWidth={2}
      strokeDasharray="4 5"
      strokeLinecap="round"
    />
  );
});

const FadeGradient = memo(function FadeGradient({ id, color }) {
  return (
    <Defs>
      <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
        <Stop offset="0" stopColor={color} stopOpacity={0.34} />
        <Stop offset="1" stopColor={color} stopOpacity={0.02} />
      </LinearGradient>
    </Defs>
  );
});

/** Area between `coordinates` and `bottom`, fading toward the bottom. */
export function GradientArea({ coordinates, bottom, color }) {
  const gradientId = `area${useId().replace(/\W/g, '')}`;

  return (
    <>
      <FadeGradient id={gradientId} color={color} />
      <Path d={createAreaPath(coordinates, bottom)} fill={`url(#${gradientId})`} />
    </>
  );
}

/** Filled dot with a ring in the card's color, which separates it from the line below. */
export const Dot = memo(function Dot({ x, y, color, radius = 5 }) {
  const { colors } = useAppTheme();
  return <Circle cx={x} cy={y} r={radius} fill={color} stroke={colors.surface} strokeWidth={2} />;
});
