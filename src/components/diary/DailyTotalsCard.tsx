import {
  formatDecimal,
  formatGrams,
  formatLongDate,
  MACRO_LABELS,
  type MacroKey,
  type MacroTargets,
  type NutrientTotals,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { MacroRing } from './MacroRing';
import { MacroRingsCard } from './MacroRingsCard';

interface DailyTotalsCardProps {
  date: string;
  today: string;
  totals: NutrientTotals;
  targets: MacroTargets;
  children?: ReactNode;
}

export function DailyTotalsCard({
  date,
  today,
  totals,
  targets,
  children,
}: DailyTotalsCardProps): ReactNode {
  function renderRing(macroKey: MacroKey): ReactNode {
    const caption = `of ${formatGrams(targets[macroKey])}`;
    const isIncomplete = macroKey === 'fibreG' && totals.isFibreIncomplete;
    return (
      <MacroRing
        macroKey={macroKey}
        fraction={totals[macroKey] / targets[macroKey]}
        valueText={formatDecimal(totals[macroKey], 1)}
        caption={isIncomplete ? `${caption}*` : caption}
        accessibilityLabel={`${MACRO_LABELS[macroKey]}: ${formatGrams(totals[macroKey])} ${caption}`}
      />
    );
  }

  return (
    <MacroRingsCard
      title={formatLongDate(date, today)}
      titleVariant="subheading"
      kcal={totals.kcal}
      targets={targets}
      renderRing={renderRing}
    >
      {totals.isFibreIncomplete && targets.fibreG > 0 && (
        <AppText variant="caption" color="onInverseSurfaceMuted" align="center">
          * Some of these foods don't list their fibre.
        </AppText>
      )}
      {children}
    </MacroRingsCard>
  );
}
