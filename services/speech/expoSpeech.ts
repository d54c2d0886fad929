import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { Language } from '../../constants/languages';
import type { SpeechService } from './speech';

const IOS_VOICE_TAGS: Record<Language, string> = {
  en: 'en-GB',
  es: 'es-ES',
  pt: 'pt-PT',
  ro: 'ro-RO',
};

export const expoSpeech: SpeechService = {
  // Android binds its engine on the first call of any kind.
  prepare: () => void Speech.isSpeakingAsync(),
  speak(text, language) {
    // Both calls run in order on the module's serial queue.
    void Speech.stop();
    Speech.speak(text, {
      // On Android, expo-speech rejects a tag with a region and falls back to the device language.
      language: Platform.OS === 'ios' ? IOS_VOICE_TAGS[language] : language,
      // The application's audio session is muted by the iOS silent switch.
      useApplicationAudioSession: false,
    });
  },
  stop: () => void Speech.stop(),
};
