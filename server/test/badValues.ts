import { gzipSync } from 'node:zlib';

import * as fc from 'fast-check';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const NUMBERS = [
  0,
  -1,
  0.5,
  60.5,
  5e-324,
  1e-46,
  2 ** 15,
  2 ** 31 - 1,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53 - 1,
  1e21,
  1e39,
  1e308,
  -1e308,
];

const DATES = [
  '0000-01-01',
  '0001-01-01',
  '1900-01-01',
  '2000-01-01',
  '2027-02-30',
  '2999-12-31',
  '9999-12-31',
];
const TIME_SUFFIXES = [
  '',
  'T00:00:00Z',
  'T23:59:60Z',
  'T00:00:00+23:59',
  'T00:00:00-16:00',
  `T00:00:00.${'9'.repeat(200)}Z`,
];

const TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\uD800',
  'a\uDC00b',
  '\u0301',
  '😀'.repeat(50),
  'a'.repeat(5000),
  "'",
  '"',
  '\\',
  '_%',
  '{a,b}',
  '(*[',
  '__proto__',
  '../a',
  '%',
  '%00',
  '%ED%A0%80',
  '+25:00',
  'Etc/GMT-14',
  NIL_UUID,
];

const WRONG_TYPES = [undefined, null, true, '1', [], [null], ['a', 'b'], {}, { length: 1e9 }];

const number = fc.constantFrom(...NUMBERS);
const text = fc.constantFrom(...TEXTS);

function createDateArbitrary(validDate = '2027-01-05') {
  const date = fc.oneof(fc.constant(validDate), fc.constantFrom(...DATES));
  return fc.tuple(date, fc.constantFrom(...TIME_SUFFIXES)).map((parts) => parts.join(''));
}

const anyValue = fc.oneof(
  number,
  text,
  createDateArbitrary(),
  fc.constantFrom(...WRONG_TYPES),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Half of the values have the type of `validValue`, so that they pass the first checks. */
export function createBadValueArbitrary(validValue) {
  if (typeof validValue === 'number') return fc.oneof(number, anyValue);
  if (typeof validValue !== 'string') return anyValue;
  const [validDate] = validValue.match(/^\d{4}-\d\d-\d\d/) ?? [];
  return fc.oneof(validDate ? createDateArbitrary(validDate) : text, anyValue);
}

const sortValue = fc.oneof(number, createDateArbitrary(), anyValue);

/** Cursors that decode, with a bad sort key. */
export const badCursorArbitrary = fc
  .oneof(
    { arbitrary: fc.tuple(sortValue, fc.constant(NIL_UUID)), weight: 3 },
    fc.tuple(fc.constantFrom(1, '2027-01-05T00:00:00Z'), anyValue),
    sortValue,
  )
  .map((sortKey) => Buffer.from(JSON.stringify(sortKey) ?? '').toString('base64url'));

const RAW_BODIES = [
  '',
  '{',
  '{}',
  '{"id":1e999}',
  '{"__proto__":{"id":1}}',
  '['.repeat(30_000) + ']'.repeat(30_000),
  '--a\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\ntruncated',
  gzipSync('{}'),
  gzipSync('{}').subarray(0, 12),
];

/** Bytes and headers that need not agree with each other. */
export const malformedBodyArbitrary = fc.record({
  body: fc.oneof(fc.constantFrom(...RAW_BODIES), fc.uint8Array()).map((body) => Buffer.from(body)),
  headers: fc.record(
    {
      'content-type': fc.constantFrom(
        'application/json',
        'text/plain',
        'multipart/form-data',
        'multipart/form-data; boundary=a',
        'image/jpeg',
        ';',
      ),
      'content-encoding': fc.constantFrom('gzip', 'identity', 'br'),
    },
    { requiredKeys: ['content-type'] },
  ),
});
