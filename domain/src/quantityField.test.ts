import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { getWeightField } from './profileForm';
import { createQuantityTextSchema, formatQuantityText } from './quantityField';
import { UNIT_SYSTEMS } from './units';

function parseWeight(text, units, storedWeightKg = null) {
  return createQuantityTextSchema(getWeightField(units), storedWeightKg).safeParse(text);
}

it.each(['72.5', '72,5', ' 72,50 ', '٧٢٫٥'])('reads "%s" kg as 72.5 kg', (text) => {
  expect(parseWeight(text, 'metric').data).toBe(72.5);
});

it('converts pounds to kilograms', () => {
  expect(parseWeight('160', 'imperial').data).toBeCloseTo(72.575, 3);
});

it.each([
  ['', 'metric', 'Enter a weight between 30 and 300 kg.'],
  ['heavy', 'metric', 'Enter a weight between 30 and 300 kg.'],
  ['29.9', 'metric', 'Enter a weight between 30 and 300 kg.'],
  ['300.1', 'metric', 'Enter a weight between 30 and 300 kg.'],
  ['66.1', 'imperial', 'Enter a weight between 66.2 and 661.3 lb.'],
  ['661.4', 'imperial', 'Enter a weight between 66.2 and 661.3 lb.'],
])('rejects "%s" in %s units with "%s"', (text, units, expectedMessage) => {
  expect(parseWeight(text, units).error.issues[0].message).toBe(expectedMessage);
});

it.each([
  ['30', 'metric'],
  ['300', 'metric'],
  ['66.2', 'imperial'],
  ['661.3', 'imperial'],
])('accepts the stated limit %s in %s units', (text, units) => {
  expect(parseWeight(text, units).success).toBe(true);
});

it('returns the exact stored value for unchanged text', () => {
  const weightsKg = fc.double({ min: 30, max: 300, noNaN: true });
  fc.assert(
    fc.property(weightsKg, fc.constantFrom(...UNIT_SYSTEMS), (weightKg, units) => {
      const text = formatQuantityText(getWeightField(units), weightKg);

      expect(parseWeight(text, units, weightKg).data).toBe(weightKg);
    }),
  );
});

it('shows a weight in pounds as it was typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 662, max: 6613 }), (tenthsOfPound) => {
      const text = String(tenthsOfPound / 10);
      const weightKg = parseWeight(text, 'imperial').data;

      expect(formatQuantityText(getWeightField('imperial'), weightKg)).toBe(text);
    }),
  );
});
