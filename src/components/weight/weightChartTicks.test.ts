import { listDateTicks, listWeightTicks } from './weightChartTicks';

it.each([
  [92.1, 98.4, 'kg', ['92', '94', '96', '98', '100']],
  [92, 92, 'kg', ['91', '92', '93']],
  [30, 350, 'kg', ['0', '100', '200', '300', '400']],
  [89, 98, 'stone', ['14 st', '14 st 7', '15 st', '15 st 7']],
] as const)(
  'labels %d..%d kg in %s as %j',
  (minKg, maxKg, unit, expectedLabels) => {
    expect(listWeightTicks(minKg, maxKg, unit).map(tick => tick.label)).toEqual(
      expectedLabels,
    );
  },
);

it.each([
  ['2027-03-09', ['9 Mar', '11 Mar', '13 Mar', '15 Mar']],
  ['2027-02-13', ['13 Feb', '23 Feb', '5 Mar', '15 Mar']],
  ['2026-12-14', ['Jan', 'Feb', 'Mar']],
  ['2026-03-15', ['Apr', 'Jul', 'Oct', 'Jan']],
  ['2025-06-15', ['Jul', '2026', 'Jul', '2027']],
  ['2022-03-15', ['2024', '2026']],
])(
  'labels the time axis from %s to 15 March 2027 as %j',
  (startDate, expectedLabels) => {
    expect(
      listDateTicks(startDate, '2027-03-15').map(tick => tick.label),
    ).toEqual(expectedLabels);
  },
);
