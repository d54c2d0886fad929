import type { Language } from '../../constants/languages';
import { expoSpeech } from '../../services/speech/expoSpeech';
import type { SpeechService } from '../../services/speech/speech';
import { createDevStore } from '../devStore';
import { devClock } from './clock';

const MAX_UTTERANCE_COUNT = 50;

export interface Utterance {
  text: string;
  language: Language;
  timeMs: number;
}

export const speechStore = createDevStore<{ isAudible: boolean; utterances: Utterance[] }>(
  'speech',
  { isAudible: false, utterances: [] },
);

export const devSpeech: SpeechService = {
  prepare() {
    if (speechStore.getState().isAudible) expoSpeech.prepare();
  },
  speak(text, language) {
    const { isAudible, utterances } = speechStore.getState();
    const utterance = { text, language, timeMs: devClock.getTimeMs() };
    speechStore.setState({ utterances: [...utterances, utterance].slice(-MAX_UTTERANCE_COUNT) });
    if (isAudible) expoSpeech.speak(text, language);
  },
  stop() {
    if (speechStore.getState().isAudible) expoSpeech.stop();
  },
};
