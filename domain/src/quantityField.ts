import { z } from 'zod';

import { roundTo } from './math';
import { parseDecimal } from './parseDecimal';

/** A form field for a value that is stored in a base unit and typed in the user's unit. */
export interface QuantityField {
  /** Completes "Enter …", as in "a weight". */
  description: string;
  /** In the base unit. */
  range: { min: number; max: number };
  unitSymbol: string;
  /** Base units per typed unit. */
  unitSize: number;
}

export function formatQuantityText(field: QuantityField, storedValue: number | null): string {
  return storedValue === null ? '' : String(roundTo(storedValue / field.unitSize, 1));
}

export function formatQuantityWithUnit(field: QuantityField, storedValue: number): string {
  return `${formatQuantityText(field, storedValue)} ${field.unitSymbol}`;
}

/** Returns the limits in the typed unit, rounded inward to one decimal so that both are valid. */
export function getTypedRange({ range, unitSize }: QuantityField): QuantityField['range'] {
  return {
    min: Math.ceil((range.min * 10) / unitSize) / 10,
    max: Math.floor((range.max * 10) / unitSize) / 10,
  };
}

/** Parses typed text to the base unit. Unchanged text yields `storedValue` without rounding. */
export function createQuantityTextSchema(
  field: QuantityField,
  storedValue: number | null,
): z.ZodType<number, string> {
  const { description, range, unitSymbol, unitSize } = field;
  const { min, max } = getTypedRange(field);
  const message = `Enter ${description} between ${min} and ${max} ${unitSymbol}.`;
  return createNumberTextSchema(z.number(message))
    .transform((typedValue) =>
      storedValue !== null && String(typedValue) === formatQuantityText(field, storedValue)
        ? storedValue
        : typedValue * unitSize,
    )
    .pipe(z.number(message).min(range.min).max(range.max));
}

/** Parses typed text with `schema`, whose message also explains text that is not a number. */
export function createNumberTextSchema(
  schema: z.ZodType<number, number>,
): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => parseDecimal(text) ?? NaN)
    .pipe(schema);
}
