import {
  calculateMacros,
  formatFoodSource,
  formatFoodSummary,
  formatLongDate,
  type Food,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import type { PortionForm } from '../../hooks/diary/usePortionForm';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../AppText';
import { CardHeader } from '../CardHeader';
import { Column } from '../Column';
import { MealSelector } from '../diary/MealSelector';
import { AmountCard } from './AmountCard';
import { MacroPreviewCard } from './MacroPreviewCard';

interface PortionFieldsProps {
  food: Food;
  form: PortionForm;
  date: string;
  entryId: string;
}

/** The content that Portion and Edit entry share. */
export function PortionFields({
  food,
  form,
  date,
  entryId,
}: PortionFieldsProps): ReactNode {
  const today = useToday();
  return (
    <>
      <Column>
        <AppText role="heading" variant="heading">
          {food.name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatFoodSummary(food)}
        </AppText>
      </Column>
      <MacroPreviewCard
        macros={calculateMacros(food.per100g, form.amount?.grams ?? 0)}
        date={date}
        entryId={entryId}
      />
      <AmountCard food={food} form={form} />
      <Column gap="sm">
        <CardHeader
          title="Meal"
          caption={date === today ? undefined : formatLongDate(date, today)}
        />
        <MealSelector meal={form.meal} onChange={form.setMeal} />
      </Column>
      <AppText variant="caption" color="textMuted" align="center">
        {formatFoodSource(food)}
      </AppText>
    </>
  );
}
