import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { workoutUploadSchema } from '@exerta/domain/schemas/workoutUpload';
import { buildWorkout } from '@exerta/domain/test/builders';
import { prettifyError, ZodError } from 'zod';

import { traceSchema } from './trace';
import { TracePlayer } from './TracePlayer';

/** Returns the saved workout without its samples. */
async function replayFile(filePath: string): Promise<object> {
  // npm runs the script in the repository root, and sets INIT_CWD to the caller's directory.
  const json = await readFile(path.resolve(process.env.INIT_CWD ?? '.', filePath), 'utf8');
  const trace = traceSchema.parse(JSON.parse(json));

  const player = new TracePlayer();
  await player.startWorkout(trace);
  trace.events.forEach((event) => player.playEvent(event));
  const upload = await player.finishWorkout();
  if (!upload) return { error: 'too_short' };

  const { laps, pauses } = upload;
  return { ...buildWorkout(workoutUploadSchema.parse(upload)), laps, pauses };
}

async function replayFiles(filePaths: string[]): Promise<void> {
  if (filePaths.length === 0) {
    console.error('Usage: npm run replay -- FILE...');
    process.exitCode = 1;
  }
  for (const filePath of filePaths) {
    try {
      console.log(JSON.stringify(await replayFile(filePath)));
    } catch (error) {
      console.error(`${filePath}: ${error instanceof ZodError ? prettifyError(error) : error}`);
      process.exitCode = 1;
    }
  }
}

void replayFiles(process.argv.slice(2));
