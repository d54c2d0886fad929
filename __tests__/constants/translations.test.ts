import type { Language } from '../../constants/languages';
import { listMessages } from '../support/messages';

/** Singular forms may spell out the count, and only Romanian has `_few`. */
function getPlaceholdersByKey(language: Language) {
  return Object.fromEntries(
    listMessages(language)
      .filter(([key]) => !/_(one|few)$/.test(key))
      .map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]),
  );
}

test.each(['es', 'pt', 'ro'] as const)('%s has the same placeholders as English', (language) => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
});

test('Romanian uses comma-below letters, never cedillas', () => {
  expect(listMessages('ro').filter(([, text]) => /[şţŞŢ]/.test(text))).toEqual([]);
});
