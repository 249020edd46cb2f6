import fc from 'fast-check';

import { parseHeartRateMeasurement } from './heartRateMeasurement';

it.each([
  ['an 8-bit rate', [0x00, 124], 124],
  ['a little-endian 16-bit rate', [0x01, 0x2c, 0x01], 300],
  ['a rate with skin contact', [0x06, 124], 124],
  ['a rate without skin contact as 0', [0x04, 124], 0],
  ['a rate before energy and RR intervals', [0x18, 124, 0x10, 0x00, 0xef, 0x01], 124],
  ['an empty value as null', [], null],
  ['a truncated 16-bit rate as null', [0x01, 124], null],
])('parses %s', (_description, bytes, expectedHr) => {
  expect(parseHeartRateMeasurement(Uint8Array.from(bytes))).toBe(expectedHr);
});

it('returns null or a 16-bit integer for arbitrary bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 24 }), (bytes) => {
      const hr = parseHeartRateMeasurement(bytes);
      return hr === null || (Number.isInteger(hr) && hr >= 0 && hr <= 0xffff);
    }),
  );
});

it('ignores the flags and bytes of the optional fields', () => {
  fc.assert(
    fc.property(fc.nat(255), fc.nat(31), fc.uint8Array(), (hr, upperFlags, optionalBytes) => {
      const bytes = Uint8Array.of(upperFlags << 3, hr, ...optionalBytes);
      return parseHeartRateMeasurement(bytes) === hr;
    }),
  );
});
