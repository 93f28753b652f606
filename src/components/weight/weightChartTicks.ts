import {
  addDaysToDate,
  countDaysBetween,
  formatShortDate,
  formatShortMonthName,
  formatWeight,
  getMonth,
  getMonthIndex,
  getMonthStart,
  getYear,
  KG_PER_POUND,
  listMonths,
  MONTHS_PER_YEAR,
  type WeightUnit,
} from '@sorrel/domain';

const MAX_INTERVAL_COUNT = 4;
const DAY_TICK_FRACTIONS = [0, 1 / 3, 2 / 3, 1];
const MAX_DAY_COUNT_FOR_DAY_TICKS = 62;
const MONTH_INTERVALS = [1, 2, 3, 6, 12, 24, 60];
// In kilograms and in pounds. A pound interval is a factor or a multiple of a stone.
const WEIGHT_INTERVALS: Record<WeightUnit, number[]> = {
  kg: [1, 2, 5, 10, 20, 50, 100],
  stone: [1, 2, 7, 14, 28, 70, 140, 280],
};

export interface WeightTick {
  weightKg: number;
  label: string;
}

export interface DateTick {
  date: string;
  label: string;
}

function chooseInterval(intervals: number[], span: number): number {
  const minInterval = span / MAX_INTERVAL_COUNT;
  return (
    intervals.find(interval => interval >= minInterval) ??
    Math.max(...intervals)
  );
}

/** Returns round weights in `unit`, ascending, that enclose minKg..maxKg. */
export function listWeightTicks(
  minKg: number,
  maxKg: number,
  unit: WeightUnit,
): WeightTick[] {
  const kgPerUnit = unit === 'kg' ? 1 : KG_PER_POUND;
  const intervalKg =
    chooseInterval(WEIGHT_INTERVALS[unit], (maxKg - minKg) / kgPerUnit) *
    kgPerUnit;
  // The margin keeps a flat or nearly flat line near the middle of the chart.
  const marginKg = maxKg - minKg < intervalKg ? intervalKg / 2 : 0;
  const firstIndex = Math.floor((minKg - marginKg) / intervalKg);
  const lastIndex = Math.ceil((maxKg + marginKg) / intervalKg);
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_value, offset) => {
      const weightKg = (firstIndex + offset) * intervalKg;
      const label =
        unit === 'kg'
          ? String(weightKg)
          : formatWeight(weightKg, unit).replace(/( 0)? lb$/, '');
      return { weightKg, label };
    },
  );
}

function listDayTicks(startDate: string, dayCount: number): DateTick[] {
  return DAY_TICK_FRACTIONS.map(fraction => {
    const date = addDaysToDate(startDate, Math.round(fraction * dayCount));
    return { date, label: formatShortDate(date) };
  });
}

/** On an axis longer than a year, January is labelled with its year. */
function listMonthTicks(startDate: string, endDate: string): DateTick[] {
  const months = listMonths(getMonth(startDate), getMonth(endDate)).filter(
    month => getMonthStart(month) >= startDate,
  );
  const interval = chooseInterval(MONTH_INTERVALS, months.length);
  return months
    .filter(month => getMonthIndex(month) % interval === 0)
    .map(month => {
      const showsYear =
        months.length > MONTHS_PER_YEAR &&
        getMonthIndex(month) % MONTHS_PER_YEAR === 0;
      return {
        date: getMonthStart(month),
        label: showsYear ? String(getYear(month)) : formatShortMonthName(month),
      };
    });
}

/** Returns at most four ticks, ascending. The dates must be at least 3 days apart. */
export function listDateTicks(startDate: string, endDate: string): DateTick[] {
  const dayCount = countDaysBetween(startDate, endDate);
  return dayCount <= MAX_DAY_COUNT_FOR_DAY_TICKS
    ? listDayTicks(startDate, dayCount)
    : listMonthTicks(startDate, endDate);
}
