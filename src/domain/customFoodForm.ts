import { z } from 'zod';

import { parseBarcode } from './barcode';
import type { CustomFoodData, ServingUnit } from './customFood';
import { NOMINAL_SERVING_SIZE, type Serving } from './food';
import { createNumberField, createOptionalNumberField } from './numberField';
import { formatDecimal, removeFloatNoise } from './numbers';
import { getNetCarbs, scaleNutrients, type CarbCounts } from './nutrition';
import { createNameField, createTextField } from './textField';
import { isMeasureUnit, MEASURE_UNITS, parseVolumeLabel } from './units';

export const MAX_NAME_LENGTH = 60;
export const NUTRIENT_RANGE = { min: 0, max: 1000 };
const SERVING_SIZE_RANGE = { min: 0.01, max: 1000 };

export const SERVING_UNITS = ['piece', 'g', 'oz', 'ml', 'fl oz'] as const;

const barcodeField = z.string().transform((text, context) => {
  if (text.trim() === '') return null;
  const barcode = parseBarcode(text);
  if (barcode.ok) return barcode.gtins[0] ?? null;
  context.addIssue(barcode.message);
  return z.NEVER;
});

const carbFields = z.object({
  carbs: createNumberField(NUTRIENT_RANGE),
  fiber: createOptionalNumberField(NUTRIENT_RANGE),
  sugarAlcohol: createOptionalNumberField(NUTRIENT_RANGE),
  carbsExcludeFiber: z.boolean(),
});

/** Reports fiber and sugar alcohols that exceed the carbs which are meant to include them. */
export function checkCarbParts(
  fields: z.output<typeof carbFields>,
  context: z.RefinementCtx,
): void {
  const fiber = fields.carbsExcludeFiber ? 0 : (fields.fiber ?? 0);
  if (fiber > fields.carbs) {
    context.addIssue({
      code: 'custom',
      path: ['fiber'],
      message: 'Fiber can’t be more than carbs.',
    });
  } else if (removeFloatNoise(fiber + (fields.sugarAlcohol ?? 0)) > fields.carbs) {
    const parts = fiber > 0 ? 'Fiber plus sugar alcohols' : 'Sugar alcohols';
    context.addIssue({
      code: 'custom',
      path: ['sugarAlcohol'],
      message: `${parts} can’t be more than carbs.`,
    });
  }
}

const formFields = carbFields.extend({
  name: createNameField(MAX_NAME_LENGTH),
  brand: createTextField(MAX_NAME_LENGTH),
  servingDescription: createTextField(MAX_NAME_LENGTH),
  servingSize: createNumberField(SERVING_SIZE_RANGE),
  servingUnit: z.enum(SERVING_UNITS),
  kcal: createOptionalNumberField(NUTRIENT_RANGE),
  protein: createOptionalNumberField(NUTRIENT_RANGE),
  fat: createOptionalNumberField(NUTRIENT_RANGE),
  isDrink: z.boolean(),
  barcode: barcodeField,
});

/** A custom food as its label gives it: nutrients per serving. */
export type FoodLabel = z.output<typeof formFields>;
export type CustomFoodFormValues = z.input<typeof formFields>;

/** Calories above the form's limit, such as those of a whole pizza, become unknown. */
export function limitCalories(kcal: number | null): number | null {
  return kcal !== null && kcal > NUTRIENT_RANGE.max ? null : kcal;
}

function getServingGrams(size: number, unit: ServingUnit): number {
  return unit === 'piece' ? NOMINAL_SERVING_SIZE : size * MEASURE_UNITS[unit].metricSize;
}

function checkServingWeight(label: FoodLabel, context: z.RefinementCtx): void {
  const isWeighed = label.servingUnit === 'g' || label.servingUnit === 'oz';
  const weight = removeFloatNoise(getServingGrams(label.servingSize, label.servingUnit));
  if (isWeighed && label.carbs > weight) {
    const message = `Carbs can’t be more than the serving weighs (${formatDecimal(weight)} g).`;
    context.addIssue({ code: 'custom', path: ['carbs'], message });
  }
}

export function formatServingSize(size: number, unit: ServingUnit): string {
  return `${formatDecimal(size)} ${unit === 'piece' && size !== 1 ? 'pieces' : unit}`;
}

function createServings(foodLabel: FoodLabel): Serving[] {
  const { servingDescription, servingSize, servingUnit, isDrink } = foodLabel;
  const hasDescription = servingDescription !== '' && !isMeasureUnit(servingDescription);
  const label = hasDescription ? servingDescription : formatServingSize(servingSize, servingUnit);
  const grams = getServingGrams(servingSize, servingUnit);
  const isVolume = isDrink && servingUnit !== 'piece' && parseVolumeLabel(label) !== null;

  const servings = [{ label, grams, isVolume }];
  if (servingUnit === 'piece' && servingSize !== 1 && label !== '1 piece') {
    servings.push({ label: '1 piece', grams: grams / servingSize, isVolume: false });
  }
  return servings;
}

export function createCustomFood(label: FoodLabel): CustomFoodData {
  const { name, brand, servingSize, servingUnit, isDrink, carbsExcludeFiber, barcode } = label;
  return {
    name,
    brand: brand || null,
    basis: servingUnit === 'piece' ? 'count' : MEASURE_UNITS[servingUnit].dimension,
    servings: createServings(label),
    per100: scaleNutrients(label, 100 / getServingGrams(servingSize, servingUnit)),
    servingSize,
    servingUnit,
    isDrink,
    carbsExcludeFiber,
    barcode,
  };
}

export const customFoodSchema = formFields
  .superRefine(checkCarbParts)
  .superRefine(checkServingWeight)
  .transform(createCustomFood);

/** Returns both counts per serving for the live preview, or null while their fields are invalid. */
export function previewCarbCounts(values: unknown): CarbCounts | null {
  const { data } = carbFields.superRefine(checkCarbParts).safeParse(values);
  return data ? { carbs: data.carbs, netCarbs: getNetCarbs(data, data.carbsExcludeFiber) } : null;
}
