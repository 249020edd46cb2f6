import { formatNumber } from '@exerta/domain/format';

import { ApiError } from './errors';
import type { App } from './routes';

/** The largest valid workout has about 1,050,000 values. */
const MAX_VALUE_COUNT = 1_100_000;

/** Limits the values in a body, because JSON.parse turns 16 MB of `{},` into about 400 MB. */
export function registerJsonParser(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) => {
      if (hasTooManyValues(json)) {
        const message = `This is too large to send. The limit is ${formatNumber(MAX_VALUE_COUNT)} values.`;
        return done(new ApiError(413, 'too_large', message));
      }
      return parseJson(request, json, done);
    },
  );
}

// Every nested value follows a comma or an opening bracket. Those inside strings count too.
function hasTooManyValues(json: string): boolean {
  const delimiterPattern = /[,[{]/g;
  let valueCount = 0;
  while (valueCount <= MAX_VALUE_COUNT && delimiterPattern.test(json)) valueCount += 1;
  return valueCount > MAX_VALUE_COUNT;
}
