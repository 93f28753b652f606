import {
  getDefaultWeightRange,
  getWeightTrend,
  type WeighIn,
  type WeightRange,
  type WeightTrend,
} from '@sorrel/domain';
import { useMemo, useState } from 'react';

interface WeightTrendState {
  range: WeightRange;
  trend: WeightTrend;
  /** The latest weigh-in of the range until another is selected; null for an empty range. */
  selectedWeighIn: WeighIn | null;
  selectRange: (range: WeightRange) => void;
  selectIndex: (index: number) => void;
}

/** A change of range or of `weighIns` clears the selection. */
export function useWeightTrend(
  weighIns: readonly WeighIn[],
  today: string,
): WeightTrendState {
  const [chosenRange, selectRange] = useState<WeightRange | null>(null);
  const [selection, setSelection] = useState<{
    trend: WeightTrend;
    index: number;
  } | null>(null);
  const range = useMemo(
    () => chosenRange ?? getDefaultWeightRange(weighIns, today),
    [chosenRange, weighIns, today],
  );
  const trend = useMemo(
    () => getWeightTrend(weighIns, range, today),
    [weighIns, range, today],
  );
  const selectedIndex =
    selection?.trend === trend ? selection.index : trend.weighIns.length - 1;
  return {
    range,
    trend,
    selectedWeighIn: trend.weighIns[selectedIndex] ?? null,
    selectRange,
    selectIndex: index => setSelection({ trend, index }),
  };
}
