export interface Speech {
  /**
   * Speaks `text` with other audio ducked, interrupting any earlier text. Resolves when the speech
   * ends, is interrupted, fails or times out. Never rejects.
   */
  speakText(text: string): Promise<void>;

  /** Interrupts the current text, if any, and restores other audio. */
  stopSpeaking(): void;
}
