import type { Speech } from '@/services/speech';

import type { LiveWorkout } from './liveWorkout';
import {
  createPromptState,
  getNextPromptState,
  selectPrompts,
  type PromptSettings,
  type PromptState,
} from './promptRules';

/**
 * Speaks what has changed since the last prompt. Nothing is queued: changes that happen during a
 * prompt are compared afterwards, so one that has been reversed by then is never spoken.
 */
export class AudioPrompter {
  private state: PromptState | null = null;
  private pendingSpeechCount = 0;

  constructor(private readonly speech: Speech) {}

  handleUpdate(workout: LiveWorkout | null, settings: PromptSettings): void {
    const isSpeaking = this.pendingSpeechCount > 0;
    if (isSpeaking && !(workout && settings.isAudioEnabled)) this.speech.stopSpeaking();
    if (!workout || workout.isInterrupted) {
      this.state = null;
      return;
    }

    const previous = this.state ?? createPromptState(workout.figures);
    const next = getNextPromptState(previous, workout.figures);
    const hasPriority = next.isSensorLost && !previous.isSensorLost;
    if (isSpeaking && !hasPriority) return;

    this.state = next;
    const texts = selectPrompts(previous, next, workout, settings);
    if (settings.isAudioEnabled && texts.length > 0) void this.speakText(texts.join(' '));
  }

  private async speakText(text: string): Promise<void> {
    this.pendingSpeechCount += 1;
    await this.speech.speakText(text);
    this.pendingSpeechCount -= 1;
  }
}
