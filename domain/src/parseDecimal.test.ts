import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseDecimal } from './parseDecimal';

it.each(['72.5', '72,5', ' 72,50 ', '٧٢٫٥', '７２.５'])('reads "%s" as 72.5', (text) => {
  expect(parseDecimal(text)).toBe(72.5);
});

it.each(['', ' ', '.', '7 2', '1,2,3', '1,000.5', '-5', '1e3', '0x10', 'abc'])(
  'rejects "%s"',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

it('reads any number with two decimals and either separator', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), fc.constantFrom('.', ','), (hundredths, separator) => {
      const value = hundredths / 100;

      expect(parseDecimal(value.toFixed(2).replace('.', separator))).toBe(value);
    }),
  );
});
