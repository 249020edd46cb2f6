import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import type { Timeline } from '@exerta/domain/schemas/timeline';
import { eq } from 'drizzle-orm';

import { workoutTimelines } from './tables';
import type { Database } from '../db/connection';
import { createNotFoundError } from '../http/errors';

export function compressTimeline(timeline: Timeline): Promise<Buffer> {
  return promisify(gzip)(JSON.stringify(timeline));
}

export async function getTimeline(db: Database, workoutId: string): Promise<Timeline> {
  const [row] = await db
    .select()
    .from(workoutTimelines)
    .where(eq(workoutTimelines.workoutId, workoutId));
  if (!row) throw createNotFoundError('workout');
  const json = await promisify(gunzip)(row.content);
  return JSON.parse(json.toString()) as Timeline;
}
