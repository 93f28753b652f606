import {
  formatCount,
  formatShortDate,
  formatWeight,
  type WeighIn,
  type WeightUnit,
} from '@sorrel/domain';

/** "92.1 kg on 8 Jan" */
export function describeWeighIn(
  weighIn: WeighIn,
  unit: WeightUnit,
  today: string,
): string {
  return `${formatWeight(weighIn.weightKg, unit)} on ${formatShortDate(weighIn.date, today)}`;
}

/** "Weight chart, 12 weigh-ins: 98.4 kg on 23 Oct to 92.1 kg on 8 Jan" */
export function describeWeightChart(
  weighIns: readonly WeighIn[],
  unit: WeightUnit,
  today: string,
): string {
  const endpointTexts = weighIns
    .filter((_weighIn, index) => index === 0 || index === weighIns.length - 1)
    .map(weighIn => describeWeighIn(weighIn, unit, today));
  return `Weight chart, ${formatCount(weighIns.length, 'weigh-in')}: ${endpointTexts.join(' to ')}`;
}
