import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Config } from '../config';

export interface MediaStore {
  directory: string;
  saveFile(fileName: string, content: Buffer): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

export function createMediaStore(config: Config): MediaStore {
  const directory = path.resolve(config.MEDIA_DIRECTORY);
  return {
    directory,
    async saveFile(fileName, content) {
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, fileName), content, { flush: true });
    },
    deleteFile: (fileName) => rm(path.join(directory, fileName), { force: true }),
  };
}
