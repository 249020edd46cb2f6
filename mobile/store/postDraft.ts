import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoredPhoto } from '@/services/photos';

import type { AccountStorage } from './AccountStorage';

const STORAGE_KEY = 'post-draft';

/** The composer's content. Every change is stored, so leaving the screen or the app loses nothing. */
export interface PostDraft {
  text: string;
  isQuestion: boolean;
  photos: StoredPhoto[];
  workoutId: string | null;
}

export const EMPTY_DRAFT: PostDraft = { text: '', isQuestion: false, photos: [], workoutId: null };

export type DraftStore = StoreApi<{
  draft: PostDraft;
  updateDraft: (update: Partial<PostDraft>) => Promise<void>;
}>;

export async function loadDraftStore(storage: AccountStorage): Promise<DraftStore> {
  const storedDraft = await storage.readJson<PostDraft>(STORAGE_KEY);
  return createStore((setState, getState) => ({
    draft: storedDraft ?? EMPTY_DRAFT,
    updateDraft(update) {
      const draft = { ...getState().draft, ...update };
      setState({ draft });
      return storage.writeJson(STORAGE_KEY, draft);
    },
  }));
}

export function isDraftEmpty({ text, photos, workoutId }: PostDraft): boolean {
  return text === '' && photos.length === 0 && workoutId === null;
}
