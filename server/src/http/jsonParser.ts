import { formatNumber } from '@exerta/domain/format';
import { sampleSchema } from '@exerta/domain/schemas/timeline';

import { ApiError } from './errors';
import type { App } from './routes';

/** The fields of samples and pauses, which a workout can repeat for every second. */
const REPEATED_FIELD_NAMES = [...Object.keys(sampleSchema.shape), 'durationSec'].join('|');

/** Matches the colon after any other name. Each distinct name costs `JSON.parse` about 200 bytes. */
const OTHER_FIELD_PATTERN = new RegExp(`:(?<![{,]\\s*"(${REPEATED_FIELD_NAMES})"\\s*:)`, 'g');

/** The largest valid workout has about 175,000 objects, 873,000 values and 7,000 other fields. */
const JSON_LIMITS = [
  { label: 'objects', delimiterPattern: /[[{]/g, maxCount: 200_000 },
  { label: 'values', delimiterPattern: /,/g, maxCount: 900_000 },
  { label: 'extra fields', delimiterPattern: OTHER_FIELD_PATTERN, maxCount: 100_000 },
];

/** Applies `JSON_LIMITS` before parsing, because 16 MB of `{},` is over 5 million objects. */
export function registerJsonParser(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) => {
      // Many HTTP clients send this content type also with a request that has no body.
      if (json === '') return done(null, undefined);
      for (const { label, delimiterPattern, maxCount } of JSON_LIMITS) {
        if (!hasMoreMatches(json, delimiterPattern, maxCount)) continue;
        const message = `This is too large to send. The limit is ${formatNumber(maxCount)} ${label}.`;
        return done(new ApiError(413, 'too_large', message));
      }
      return parseJson(request, json, done);
    },
  );
}

function hasMoreMatches(text: string, globalPattern: RegExp, maxCount: number): boolean {
  globalPattern.lastIndex = 0;
  let matchCount = 0;
  while (matchCount <= maxCount && globalPattern.test(text)) matchCount += 1;
  return matchCount > maxCount;
}
