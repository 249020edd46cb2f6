import { formatNumber } from '@exerta/domain/format';

import { ApiError } from './errors';
import type { App } from './routes';

/** The largest valid workout has about 175,000 objects and 873,000 values. */
const JSON_LIMITS = [
  { label: 'objects', delimiterPattern: /[[{]/g, maxCount: 200_000 },
  { label: 'values', delimiterPattern: /,/g, maxCount: 900_000 },
];

/** Applies `JSON_LIMITS` before parsing, because 16 MB of `{},` is over 5 million objects. */
export function registerJsonParser(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) => {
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
