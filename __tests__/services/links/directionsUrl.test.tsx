import { Platform } from 'react-native';

import { createDirectionsUrl } from '../../../services/links/directionsUrl';

const EXPECTED_URLS: Record<string, string> = {
  ios: 'https://maps.apple.com/?daddr=36.01393,-5.60695',
  android: 'geo:36.01393,-5.60695?q=36.01393,-5.60695',
};

test("directions use the URL form of the platform's maps app", () => {
  expect(createDirectionsUrl({ lat: 36.013934, lon: -5.60695 })).toBe(EXPECTED_URLS[Platform.OS]);
});
