import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import '../../../i18n';
import { BreakEvenChart, NetWorthChart, RetirementAgeGrid, Sparkline, StackedBarChart } from '..';

const HIDDEN = { includeHiddenElements: true };

function createPoints(values) {
  return values.map((value, index) => ({ year: 2027 + index, value }));
}

function renderChart(element, role = 'image') {
  render(element);
  const chart = screen.getByRole(role);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 326 } } });
  return chart;
}

describe('NetWorthChart', () => {
  const points = createPoints([1_000_000, 2_000_000, 500_000]);

  function renderScrubbableChart(selectedYear) {
    const onSelectYear = jest.fn();
    const props = { points, selectedYear, onSelectYear, tooltip: 'Dana 55' };
    return { chart: renderChart(<NetWorthChart {...props} />, 'adjustable'), onSelectYear };
  }

  it('speaks the start, peak and end of the curve and the end of the comparison', () => {
    const chart = renderChart(
      <NetWorthChart points={points} comparisonPoints={createPoints([1, 2, 7000])} hasEndLabels />,
    );
    expect(chart).toHaveAccessibleName(
      'Net worth chart. Starts at $1.00M in 2027, peaks at $2.00M in 2028 and ends at $500K in ' +
        '2029. The baseline ends at $7K.',
    );
  });

  it('draws all-zero data with finite coordinates', () => {
    renderChart(<NetWorthChart points={createPoints([0, 0, 0])} />);
    expect(screen.getByTestId('net-worth-curve', HIDDEN).props.d).toMatch(/^M[\d.,C]+$/);
  });

  it('keeps the y-axis while the scale is locked and updates it afterwards', () => {
    const lowerPoints = createPoints([1, 200_000, 1]);
    renderChart(<NetWorthChart points={points} />);
    screen.rerender(<NetWorthChart points={lowerPoints} isScaleLocked />);
    expect(screen.getByText('$2M', HIDDEN)).toBeOnTheScreen();
    screen.rerender(<NetWorthChart points={lowerPoints} />);
    expect(screen.queryByText('$2M', HIDDEN)).toBeNull();
  });

  it('snaps a scrub beyond the right edge to the last year', async () => {
    const { onSelectYear } = renderScrubbableChart(2027);
    await act(() => new Promise(setImmediate));
    fireGestureHandler(getByGestureTestId('chart-scrub'), [{ x: 40 }, { x: 50 }, { x: 900 }]);
    expect(onSelectYear).toHaveBeenLastCalledWith(2029);
  });

  it('selects the next year on a screen reader increment', () => {
    const { chart, onSelectYear } = renderScrubbableChart(2028);
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(onSelectYear).toHaveBeenCalledWith(2029);
  });
});

describe('Sparkline', () => {
  it('has a spoken summary', () => {
    render(<Sparkline points={createPoints([5000, 0])} signal="red" />);
    expect(screen.getByRole('image')).toHaveAccessibleName(/ends at \$0 in 2028/);
  });
});

describe('StackedBarChart', () => {
  it('speaks the yearly totals of all series', () => {
    const series = [
      { label: 'Pay', color: 'seriesSalary', values: [90_000, 0] },
      { label: 'Roth', color: 'seriesRoth', values: [10_000, 40_000] },
    ];
    const chart = renderChart(<StackedBarChart years={[2027, 2028]} series={series} />);
    expect(chart).toHaveAccessibleName(/Pay, Roth.*\$100K in 2027.*\$40K in 2028/);
  });
});

describe('BreakEvenChart', () => {
  const points = [
    { age: 62, earlyTotal: 0, lateTotal: 0 },
    { age: 70, earlyTotal: 200_000, lateTotal: 0 },
    { age: 90, earlyTotal: 700_000, lateTotal: 880_000 },
  ];

  it('labels the crossing with the completed age', () => {
    renderChart(<BreakEvenChart points={points} earlyAge={62} lateAge={70} breakEvenAge={80.5} />);
    expect(screen.getByText('Even at 80', HIDDEN)).toBeOnTheScreen();
  });

  it('says so when the lines do not cross', () => {
    const props = { points, earlyAge: 62, lateAge: 70, breakEvenAge: null };
    expect(renderChart(<BreakEvenChart {...props} />)).toHaveAccessibleName(/does not catch up/);
  });
});

describe('RetirementAgeGrid', () => {
  const columnAxis = { name: 'Dana', role: 'owner', ages: [60, 61], selectedAge: 60 };
  const rowAxis = { name: 'Luis', role: 'spouse', ages: [62, 63], selectedAge: 63 };
  const getCell = () => ({ signal: 'green', text: '836K', description: '$836K left' });

  it('reports both ages of a pressed cell', () => {
    const onSelect = jest.fn();
    render(<RetirementAgeGrid {...{ columnAxis, rowAxis, getCell, onSelect }} />);
    fireEvent.press(screen.getByRole('button', { name: 'Dana 61, Luis 62: On track, $836K left' }));
    expect(onSelect).toHaveBeenCalledWith(61, 62);
  });

  it('marks the selected age in the single row of one person', () => {
    render(<RetirementAgeGrid columnAxis={columnAxis} getCell={getCell} />);
    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(/^Dana 60:/);
  });
});
