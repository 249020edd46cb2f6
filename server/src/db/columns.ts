import { customType } from 'drizzle-orm/pg-core';

/** A timestamp that reads as an ISO 8601 string. Millisecond precision keeps cursors exact. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
