import { SECOND_MS } from '@exerta/domain/clock';
import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio';
import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import { createSerialQueue } from '@/helper/serialQueue';

import type { Speech } from '../../speech';

/** Android's speech engine calls nothing back once the app has been swiped away (SpeechModule.kt). */
const UTTERANCE_TIMEOUT_MS = 20 * SECOND_MS;

/** Keeps an interrupted utterance from deactivating the audio of its successor. */
const enqueueUtterance = createSerialQueue();
let latestController: AbortController | undefined;
let silencePlayer: AudioPlayer | undefined;

export const deviceSpeech: Speech = {
  speakText(text) {
    latestController?.abort();
    latestController = new AbortController();
    const { signal } = latestController;
    return enqueueUtterance(() => speakWithDucking(text, signal)).catch(console.warn);
  },

  stopSpeaking: () => latestController?.abort(),
};

async function speakWithDucking(text: string, signal: AbortSignal): Promise<void> {
  try {
    await duckOtherAudio();
    if (signal.aborted) return;
    await playUtterance(text, signal);
    // After an interruption or a timeout, the engine may still be speaking.
    await ExpoSpeech.stop();
  } finally {
    silencePlayer?.pause();
    await setIsAudioActiveAsync(false);
  }
}

async function duckOtherAudio(): Promise<void> {
  // iOS rejects ducking and background audio without `playsInSilentMode` (AudioUtils.swift).
  await setAudioModeAsync({
    interruptionMode: 'duckOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
  await setIsAudioActiveAsync(true);

  // On Android only a player requests audio focus (AudioModule.kt); speech does not.
  if (Platform.OS === 'android') {
    silencePlayer ??= createAudioPlayer(require('../../../assets/silence.wav'));
    silencePlayer.loop = true;
    silencePlayer.play();
  }
}

function playUtterance(text: string, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(endUtterance, UTTERANCE_TIMEOUT_MS);

    function endUtterance(): void {
      clearTimeout(timer);
      resolve();
    }

    signal.onabort = endUtterance;
    ExpoSpeech.speak(text, {
      // Prompts are in English on every phone. Android accepts no region here (SpeechModule.kt).
      language: 'en',
      onDone: endUtterance,
      onStopped: endUtterance,
      onError: endUtterance,
    });
  });
}
