import { act, renderRouter, screen } from 'expo-router/testing-library';
import type * as Linking from 'expo-linking';
import { useRoute } from 'expo-router';
import { Text } from 'react-native';

import * as nativeIntent from '../../app/+native-intent';
import { createSpotLink } from '../../services/links/spotLink';
import { createPointPlace } from '../../services/places/pointPlace';

const NAME = 'B&B #2 + 100%25 🌒 <b>';
const LINK = createSpotLink('2027-08-02', createPointPlace({ lat: 36, lon: -5, name: NAME }));

function NameRoute() {
  const { name } = useRoute().params as { name: string };
  return <Text testID="name">{name}</Text>;
}

test('a name with reserved characters reaches the route from a system link', async () => {
  const addEventListener = jest.spyOn(
    jest.requireMock<typeof Linking>('expo-linking'),
    'addEventListener',
  );
  await renderRouter({ index: () => null, spot: NameRoute, '+native-intent': nativeIntent });
  const [, handleUrl] = addEventListener.mock.lastCall!;
  await act(() => handleUrl({ url: LINK }));
  expect(screen.getByTestId('name')).toHaveTextContent(NAME);
});
