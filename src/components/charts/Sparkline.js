import { scaleLinear } from 'd3-scale';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { useAppTheme } from '../theme/useAppTheme';
import { getImageProps } from './ChartFrame';
import { GradientArea, SolidLine } from './ChartShapes';
import { getCoordinates, getPointsMaximum } from './plot';
import { describeCurve } from './summaries';

const INSET = 4;
const SIGNAL_COLORS = { green: 'chartPrimary', yellow: 'chartWarning', red: 'signalRed' };

/** Small net worth curve of `{ year, value }` points, colored by `signal`. */
export const Sparkline = memo(function Sparkline({
  points,
  signal = 'green',
  width = 112,
  height = 56,
}) {
  const { t } = useTranslation('charts');
  const { colors } = useAppTheme();
  const color = colors[SIGNAL_COLORS[signal]];
  const bottom = height - INSET;
  const getX = scaleLinear([points[0].year, points.at(-1).year], [INSET, width - INSET]);
  const getY = scaleLinear([0, getPointsMaximum(points)], [bottom, INSET]);
  const coordinates = getCoordinates({ getX, getY }, points);
  const [endX, endY] = coordinates.at(-1);

  return (
    <View {...getImageProps(describeCurve(t, points))}>
      <Svg width={width} height={height}>
        <Line x1={INSET} x2={width - INSET} y1={bottom} y2={bottom} stroke={colors.divider} />
        <GradientArea coordinates={coordinates} bottom={bottom} color={color} />
        <SolidLine coordinates={coordinates} color={color} strokeWidth={2} />
        <Circle cx={endX} cy={endY} r={3} fill={color} />
      </Svg>
    </View>
  );
});
