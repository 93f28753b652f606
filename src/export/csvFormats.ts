import {
  convertKgToStones,
  MEAL_LABELS,
  type FoodEntry,
  type WeighIn,
} from '@sorrel/domain';
import Papa from 'papaparse';

// Without it, Excel reads a UTF-8 file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

// The library's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Maps each header to its cell. A null cell is left empty. */
type CsvColumns<Row> = Record<string, (row: Row) => string | number | null>;

const DIARY_COLUMNS: CsvColumns<FoodEntry> = {
  Date: entry => entry.date,
  Meal: entry => MEAL_LABELS[entry.meal],
  Food: entry => entry.foodSnapshot.name,
  Detail: entry => entry.foodSnapshot.detail,
  Brand: entry => entry.foodSnapshot.brand,
  Portions: entry => (entry.quantityType === 'portion' ? entry.quantity : null),
  Portion: entry => entry.portionLabel,
  Amount: entry => entry.grams,
  Unit: entry => entry.foodSnapshot.unit,
  'Energy (kcal)': entry => entry.macros.kcal,
  'Protein (g)': entry => entry.macros.proteinG,
  'Carbs (g)': entry => entry.macros.carbsG,
  'Fat (g)': entry => entry.macros.fatG,
  'Fibre (g)': entry => entry.macros.fibreG,
};

const WEIGH_IN_COLUMNS: CsvColumns<WeighIn> = {
  Date: weighIn => weighIn.date,
  'Weight (kg)': weighIn => weighIn.weightKg,
  Stones: weighIn => convertKgToStones(weighIn.weightKg).stones,
  Pounds: weighIn => convertKgToStones(weighIn.weightKg).pounds,
  Source: weighIn => (weighIn.source === 'manual' ? 'Entered' : 'Imported'),
};

function formatCsv<Row>(
  columns: CsvColumns<Row>,
  rows: readonly Row[],
): string {
  const cellGetters = Object.values(columns);
  const cells = rows.map(row => cellGetters.map(getCell => getCell(row)));
  return (
    BYTE_ORDER_MARK +
    Papa.unparse([Object.keys(columns), ...cells], {
      escapeFormulae: FORMULA_PATTERN,
    })
  );
}

export function formatDiaryCsv(entries: readonly FoodEntry[]): string {
  return formatCsv(DIARY_COLUMNS, entries);
}

export function formatWeighInsCsv(weighIns: readonly WeighIn[]): string {
  return formatCsv(WEIGH_IN_COLUMNS, weighIns);
}
