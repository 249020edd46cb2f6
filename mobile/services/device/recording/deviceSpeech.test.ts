import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as ExpoSpeech from 'expo-speech';

import { describePlatform } from '@/test/platform';

import { deviceSpeech } from './deviceSpeech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));
jest.useFakeTimers();

const player = {
  playing: false,
  play: () => (player.playing = true),
  pause: () => (player.playing = false),
};
let events;

beforeEach(() => {
  events = [];
  createAudioPlayer.mockReturnValue(player);
  setIsAudioActiveAsync.mockImplementation(async (isActive) =>
    events.push(isActive ? 'duck' : 'restore'),
  );
  ExpoSpeech.speak.mockImplementation((text) => events.push(text));
  ExpoSpeech.stop.mockImplementation(async () => events.push('stop'));
});
afterEach(() => jest.runAllTimersAsync());

async function startSpeaking(text) {
  const endPromise = deviceSpeech.speakText(text);
  await jest.advanceTimersByTimeAsync(0);
  return { endPromise, callbacks: ExpoSpeech.speak.mock.lastCall[1] };
}

it('uses an audio mode that ducks, also in the background and in silent mode', async () => {
  await startSpeaking('Zone 3');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    interruptionMode: 'duckOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
});

it('keeps other audio ducked while it speaks', async () => {
  await startSpeaking('Zone 3');

  expect(events).toEqual(['duck', 'Zone 3']);
});

it.each(['onDone', 'onStopped', 'onError'])('restores other audio after %s', async (name) => {
  const { endPromise, callbacks } = await startSpeaking('Zone 3');

  callbacks[name]();
  await endPromise;

  expect(events.at(-1)).toBe('restore');
});

it('restores other audio when the engine never calls back', async () => {
  await startSpeaking('Zone 3');

  await jest.advanceTimersByTimeAsync(20_000);

  expect(events).toEqual(['duck', 'Zone 3', 'stop', 'restore']);
});

it('stops the engine and restores other audio on stopSpeaking', async () => {
  const { endPromise } = await startSpeaking('Zone 3');

  deviceSpeech.stopSpeaking();
  await endPromise;

  expect(events).toEqual(['duck', 'Zone 3', 'stop', 'restore']);
});

it('ends the current text before it speaks the next', async () => {
  await startSpeaking('Zone 3');

  await startSpeaking('Sensor lost');

  expect(events).toEqual(['duck', 'Zone 3', 'stop', 'restore', 'duck', 'Sensor lost']);
});

it('resolves without speaking when the audio session is refused, as during a call', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  setIsAudioActiveAsync.mockRejectedValueOnce(new Error('Session activation failed'));

  await deviceSpeech.speakText('Zone 3');

  expect(events).toEqual(['restore']);
});

describePlatform('android', () => {
  it('holds audio focus with a silent loop for as long as it speaks', async () => {
    const { endPromise, callbacks } = await startSpeaking('Zone 3');
    expect(player).toMatchObject({ playing: true, loop: true });

    callbacks.onDone();
    await endPromise;

    expect(player.playing).toBe(false);
  });
});
