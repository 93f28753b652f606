import {
  formatDecimal,
  formatGrams,
  formatNumber,
  MACRO_LABELS,
  sumEntries,
  type MacroKey,
  type Nutrients,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useFoodEntries } from '../../hooks/sync/useFoodEntries';
import { useProfile } from '../../hooks/sync/useProfile';
import { MacroRing } from '../diary/MacroRing';
import { MacroRingsCard } from '../diary/MacroRingsCard';

interface MacroPreviewCardProps {
  macros: Nutrients;
  date: string;
  /** The entry that macros replace, which is left out of the day's totals. */
  entryId: string;
}

export function MacroPreviewCard({
  macros,
  date,
  entryId,
}: MacroPreviewCardProps): ReactNode {
  const { targets } = useProfile().profile;
  const { records } = useFoodEntries(date, date);
  const otherTotals = sumEntries(records.filter(entry => entry.id !== entryId));

  function renderRing(macroKey: MacroKey): ReactNode {
    const addedGrams = macros[macroKey];
    const totalGrams = otherTotals[macroKey] + (addedGrams ?? 0);
    const totalText = `${formatNumber(totalGrams)} of ${formatGrams(targets[macroKey])}`;
    const description =
      addedGrams === null
        ? 'not listed'
        : `adds ${formatGrams(addedGrams)}, making ${totalText}`;
    return (
      <MacroRing
        macroKey={macroKey}
        fraction={totalGrams / targets[macroKey]}
        baseFraction={otherTotals[macroKey] / targets[macroKey]}
        valueText={
          addedGrams === null ? '–' : `+${formatDecimal(addedGrams, 1)}`
        }
        caption={addedGrams === null ? 'Not listed' : totalText}
        accessibilityLabel={`${MACRO_LABELS[macroKey]}: ${description}`}
      />
    );
  }

  return (
    <MacroRingsCard
      title="What this adds to your day"
      titleVariant="label"
      kcal={macros.kcal}
      targets={targets}
      renderRing={renderRing}
    />
  );
}
