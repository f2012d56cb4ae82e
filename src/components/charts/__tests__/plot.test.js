import { layOutMarkers } from '../NetWorthMarkers';
import { createPlot, extendLockedMaximum, getDomainMaximum, selectXLabels } from '../plot';

function createTestPlot(values) {
  const maximumValue = getDomainMaximum(values);
  return createPlot({ width: 326, height: 220, topInset: 38, xDomain: [2027, 2070], maximumValue });
}

describe('createPlot', () => {
  it('labels distinct whole-dollar ticks for all-zero data', () => {
    const labels = createTestPlot([0, 0]).yTicks.map(({ label }) => label);
    expect(labels).toEqual(['$0', '$500', '$1K']);
  });

  it('widens the left margin for longer labels', () => {
    expect(createTestPlot([100_000_000]).left).toBeGreaterThan(createTestPlot([2_200_000]).left);
  });
});

describe('extendLockedMaximum', () => {
  it('keeps the locked maximum for a slightly higher curve', () => {
    expect(extendLockedMaximum(1000, 1100)).toBe(1000);
  });

  it('doubles the locked maximum until the curve fits', () => {
    expect(extendLockedMaximum(1000, 3000)).toBe(4000);
  });
});

describe('selectXLabels', () => {
  it('omits a tick that would overlap a priority value', () => {
    const labels = selectXLabels(createTestPlot([1]), [2048, 2027]);
    expect(labels.map(({ value }) => value)).toEqual([2048, 2027, 2040, 2060, 2070]);
  });
});

describe('layOutMarkers', () => {
  const plot = createTestPlot([1000]);
  const points = [{ year: 2030, value: 500 }];

  it('stacks the badges of two people who retire in the same year', () => {
    const [first, second] = layOutMarkers(plot, points, [{ year: 2030 }, { year: 2030 }]);
    expect(second.badgeY).toBeLessThan(first.badgeY);
  });

  it('omits a marker outside the plotted years', () => {
    expect(layOutMarkers(plot, points, [{ year: 2020 }])).toEqual([]);
  });
});
