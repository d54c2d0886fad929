import type { Language } from '../../constants/languages';

export interface SpeechService {
  /** Starts the speech engine, so that the first utterance is not delayed. */
  prepare(): void;
  /** Interrupts the current utterance, so that `text` never waits in a queue. */
  speak(text: string, language: Language): void;
  stop(): void;
}
