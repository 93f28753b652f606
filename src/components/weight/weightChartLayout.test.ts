import { getWeightTrend, type WeighIn } from '@sorrel/domain';
import { createTestWeighIn } from '../../../tests/support/testRecords';
import { generateDailyWeighIns } from '../../../tests/support/testWeighIns';
import {
  calculateWeightChartLayout,
  findNearestPointIndex,
} from './weightChartLayout';

const TODAY = '2027-03-31';
// At this width, points span x = 8..308 and y = 10..128.
const WIDTH = 346;

function calculateLayout(weighIns: WeighIn[]) {
  return calculateWeightChartLayout(
    getWeightTrend(weighIns, 'all', TODAY),
    'kg',
    WIDTH,
  );
}

describe('calculateWeightChartLayout', () => {
  it('returns null for 0 points', () => {
    expect(calculateLayout([])).toBeNull();
  });

  it('centers 1 point vertically and draws no line', () => {
    const layout = calculateLayout([
      createTestWeighIn({ date: TODAY, weightKg: 92 }),
    ]);

    expect(layout).toMatchObject({
      points: [{ x: 308, y: 69 }],
      linePath: '',
      areaPath: '',
    });
  });

  it('joins 2 points and closes the area along the bottom', () => {
    const layout = calculateLayout([
      createTestWeighIn({ date: '2027-03-01', weightKg: 94 }),
      createTestWeighIn({ date: TODAY, weightKg: 92.5 }),
    ]);

    expect(layout).toMatchObject({
      linePath: 'M8,10L308,98.5',
      areaPath: 'M8,10L308,98.5V128H8Z',
    });
  });

  it('spaces points by date, across the change to summer time', () => {
    const weighIns = ['2027-03-01', '2027-03-04', '2027-03-29'].map(date =>
      createTestWeighIn({ date }),
    );

    expect(
      calculateLayout(weighIns)?.points.map(({ x }) => x.toFixed(1)),
    ).toEqual(['8.0', '38.0', '288.0']);
  });

  it('keeps 1,000 points inside the plot', () => {
    const layout = calculateLayout(generateDailyWeighIns(1000, TODAY));

    const insidePoints = layout?.points.filter(
      ({ x, y }) => x >= 8 && x <= 308 && y >= 10 && y <= 128,
    );
    expect(insidePoints).toHaveLength(1000);
  });
});

describe('findNearestPointIndex', () => {
  const points = [10, 50, 50, 200].map(x => ({ x, y: 0 }));

  it.each([
    [-20, 0],
    [29, 0],
    [126, 3],
    [999, 3],
  ])('maps x = %d to index %d', (x, expectedIndex) => {
    expect(findNearestPointIndex(points, x)).toBe(expectedIndex);
  });

  it('selects the later of two weigh-ins on one date', () => {
    expect(findNearestPointIndex(points, 50)).toBe(2);
  });
});
