import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { expoSpeech } from '../../../services/speech/expoSpeech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('speak stops the current utterance first', () => {
  expoSpeech.speak('Glasses on.', 'en');
  const [stopOrder] = jest.mocked(Speech.stop).mock.invocationCallOrder;
  const [speakOrder] = jest.mocked(Speech.speak).mock.invocationCallOrder;
  expect(stopOrder).toBeLessThan(speakOrder!);
});

test('the language tag has a region only on iOS', () => {
  expoSpeech.speak('Ponha os óculos.', 'pt');
  const [, options] = jest.mocked(Speech.speak).mock.lastCall!;
  expect(options?.language).toBe(Platform.OS === 'ios' ? 'pt-PT' : 'pt');
});
