import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import { findPoint } from '../../components/charts/plot';
import { Card, useScreenBodyHeight } from '../../components/common';
import { useStackedLayout } from '../../components/theme/useStackedLayout';
import { spacing } from '../../constants/theme';
import { createTimeline } from '../../engine';
import { selectDollarMode } from '../../store';
import { getNetWorthPoints } from '../../utils/netWorthPoints';
import { DollarModeToggle } from '../shared/DollarModeToggle';
import { getLivingAges, getMiddlePoint, getRetirementMarkers } from './curveAnnotations';
import { CurveCard } from './CurveCard';
import { CurveLegend } from './CurveLegend';
import { CurveNotices } from './CurveNotices';
import { useLivePlan } from './LivePlan';

const MAX_HEIGHT = 640;
const MIN_INLINE_TOGGLE_WIDTH = 375;
const SHORT_WINDOW_HEIGHT = 720;

/**
 * The curve between an optional `header` and the sliders in `children`, sized to be visible without
 * scrolling. In a short window or with large text, the legend and notices follow the sliders.
 * `baselineProjection` is drawn dashed unless it is the projection shown.
 */
export function Overview({ header, baselineProjection, onExplain, onOpenNotices, children }) {
  const { t } = useTranslation('dashboard');
  const { plan, projection, isDragging } = useLivePlan();
  const dollarMode = useSelector(selectDollarMode);
  const [scrubbedYear, setScrubbedYear] = useState(null);
  const minHeight = Math.min(useScreenBodyHeight(), MAX_HEIGHT);
  const isStacked = useStackedLayout();
  const { width, height } = useWindowDimensions();
  const isShort = height < SHORT_WINDOW_HEIGHT || isStacked;
  const isToggleBelow = width < MIN_INLINE_TOGGLE_WIDTH || isStacked;

  const timeline = createTimeline(plan);
  const points = getNetWorthPoints(projection, dollarMode);
  const hasBaseline = baselineProjection !== projection;
  const baselinePoints = hasBaseline ? getNetWorthPoints(baselineProjection, dollarMode) : null;
  const selectedPoint = findPoint(points, scrubbedYear) ?? getMiddlePoint(points);
  const ages = getLivingAges(plan, timeline, selectedPoint.year);
  const markers = getRetirementMarkers(plan, timeline);

  const details = (
    <View style={styles.details}>
      <CurveLegend
        scenarioName={plan.scenario.name}
        baselinePoint={findPoint(baselinePoints, selectedPoint.year)}
        markerRoles={markers.map(({ role }) => role)}
        onExplain={onExplain}
      />
      {isToggleBelow && <DollarModeToggle isWide />}
      <CurveNotices onPress={onOpenNotices} />
    </View>
  );

  return (
    <>
      <View style={[styles.overview, { minHeight }]}>
        {header}
        <CurveCard
          selectedPoint={selectedPoint}
          toggle={!isToggleBelow && <DollarModeToggle />}
          onExplain={onExplain}
          points={points}
          comparisonPoints={baselinePoints}
          markers={markers}
          tooltip={ages.map((person) => t('personAge', person)).join(' · ')}
          isScaleLocked={isDragging}
          onSelectYear={setScrubbedYear}
        >
          {!isShort && details}
        </CurveCard>
        {children}
      </View>
      {isShort && <Card>{details}</Card>}
    </>
  );
}

const styles = StyleSheet.create({ overview: { gap: spacing.md }, details: { gap: spacing.sm } });
