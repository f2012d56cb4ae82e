import { Fragment } from 'react';
import { Circle, Line } from 'react-native-svg';

import { TONES } from '../../constants/tones';
import { useAppTheme } from '../theme/useAppTheme';
import { ChartLabel, LABEL_HEIGHT, TOOLTIP_HEIGHT } from './ChartLabel';
import { Dot } from './ChartShapes';
import { findPoint } from './plot';

const BADGE_RADIUS = 11;
const BADGE_DIAMETER = 2 * BADGE_RADIUS;
const BADGE_BOTTOM_OFFSET = 18;

/**
 * Positions the retirement markers whose year is in `points`. A badge that would overlap the first
 * one is stacked above it.
 */
export function layOutMarkers(plot, points, markers) {
  const visibleMarkers = markers.filter(({ year }) => findPoint(points, year));

  return visibleMarkers.map(({ year, role, initial }, index) => {
    const x = plot.getX(year);
    const isStacked = index > 0 && Math.abs(x - plot.getX(visibleMarkers[0].year)) < BADGE_DIAMETER;
    const badgeY = plot.bottom - BADGE_BOTTOM_OFFSET - (isStacked ? BADGE_DIAMETER : 0);
    return { role, initial, x, y: plot.getY(findPoint(points, year).value), badgeY };
  });
}

/** SVG part of the markers: a stem from the curve to a badge. */
export function MarkerShapes({ markers }) {
  const { colors } = useAppTheme();
  const getColor = (role) => colors[TONES[role].color];

  return (
    <>
      {markers.map(({ role, x, y, badgeY }) => (
        <Fragment key={role}>
          <Line
            x1={x}
            x2={x}
            y1={y}
            y2={badgeY}
            stroke={getColor(role)}
            strokeWidth={1.5}
            strokeOpacity={0.6}
          />
          <Dot x={x} y={y} color={getColor(role)} />
        </Fragment>
      ))}
      {markers.map(({ role, x, badgeY }) => (
        <Dot key={role} x={x} y={badgeY} color={getColor(role)} radius={BADGE_RADIUS + 1} />
      ))}
    </>
  );
}

export function MarkerInitials({ markers }) {
  return markers.map(({ role, initial, x, badgeY }) => (
    <ChartLabel
      key={role}
      color="onPerson"
      align="center"
      isStrong
      position={{ left: x - BADGE_RADIUS, top: badgeY - LABEL_HEIGHT / 2, width: BADGE_DIAMETER }}
    >
      {initial}
    </ChartLabel>
  ));
}

/** SVG part of the scrubber: a vertical rule and a dot on each curve. */
export function ScrubberShapes({ plot, point, comparisonPoint }) {
  const { colors } = useAppTheme();
  const x = plot.getX(point.year);
  const y = plot.getY(point.value);

  return (
    <>
      <Line x1={x} x2={x} y1={TOOLTIP_HEIGHT} y2={plot.bottom + 2} stroke={colors.textSecondary} />
      {comparisonPoint && (
        <Circle
          cx={x}
          cy={plot.getY(comparisonPoint.value)}
          r={4}
          fill={colors.surface}
          stroke={colors.chartBaseline}
          strokeWidth={2}
        />
      )}
      <Circle cx={x} cy={y} r={13} fill={colors.chartPrimary} fillOpacity={0.18} />
      <Dot x={x} y={y} color={colors.chartPrimary} radius={6.5} />
    </>
  );
}
