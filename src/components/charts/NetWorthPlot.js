import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { useAppTheme } from '../theme/useAppTheme';
import { ChartAxes } from './ChartAxes';
import { ChartTooltip } from './ChartLabel';
import { DashedLine, Dot, GradientArea, SolidLine } from './ChartShapes';
import { NetWorthEndLabels } from './NetWorthEndLabels';
import { layOutMarkers, MarkerInitials, MarkerShapes, ScrubberShapes } from './NetWorthMarkers';
import { findPoint, getCoordinates } from './plot';
import { RevealCover } from './RevealCover';

/** The drawing of `NetWorthChart`, without gestures or accessibility. */
export function NetWorthPlot({
  plot,
  points,
  comparisonPoints,
  markers,
  selectedPoint,
  tooltip,
  hasEndLabels,
}) {
  const { colors } = useAppTheme();
  const { width, height } = plot;
  const coordinates = getCoordinates(plot, points);
  const comparisonCoordinates = useMemo(
    () => comparisonPoints && getCoordinates(plot, comparisonPoints),
    [plot, comparisonPoints],
  );
  const positionedMarkers = layOutMarkers(plot, points, markers);
  const renderEndDot = ([x, y], color) => <Dot x={x} y={y} color={color} />;

  return (
    <>
      <ChartAxes
        plot={plot}
        firstValue={points[0].year}
        lastValue={points.at(-1).year}
        highlightedValue={selectedPoint?.year}
      />
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <GradientArea coordinates={coordinates} bottom={plot.bottom} color={colors.chartFill} />
        {comparisonCoordinates && (
          <DashedLine coordinates={comparisonCoordinates} testID="comparison-curve" />
        )}
        <SolidLine coordinates={coordinates} color={colors.chartPrimary} testID="net-worth-curve" />
        {selectedPoint && (
          <ScrubberShapes
            plot={plot}
            point={selectedPoint}
            comparisonPoint={findPoint(comparisonPoints, selectedPoint.year)}
          />
        )}
        <MarkerShapes markers={positionedMarkers} />
        {hasEndLabels && renderEndDot(comparisonCoordinates.at(-1), colors.chartBaseline)}
        {hasEndLabels && renderEndDot(coordinates.at(-1), colors.chartPrimary)}
      </Svg>
      <MarkerInitials markers={positionedMarkers} />
      {hasEndLabels && (
        <NetWorthEndLabels plot={plot} points={points} comparisonPoints={comparisonPoints} />
      )}
      <RevealCover plot={plot} />
      {selectedPoint && tooltip && (
        <ChartTooltip x={plot.getX(selectedPoint.year)} chartWidth={width} text={tooltip} />
      )}
    </>
  );
}
