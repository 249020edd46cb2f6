import type { Speech } from '@exerta/mobile/services/speech';
import { createStore } from 'zustand/vanilla';

const MAX_PROMPT_COUNT = 30;

/** The latest prompts, newest first, which the simulation panel lists. */
export const speechStore = createStore<{ prompts: string[] }>(() => ({ prompts: [] }));

export const simulatedSpeech: Speech = {
  async speakText(text) {
    speechStore.setState(({ prompts }) => ({
      prompts: [text, ...prompts].slice(0, MAX_PROMPT_COUNT),
    }));
  },

  stopSpeaking: () => undefined,
};
