import { Image, StyleSheet } from 'react-native';

import coronaImage from '../../assets/corona.png';
import { CORONA_IMAGE_EXTENT } from '../../constants/corona';

/** The corona around a Sun of `sunRadius` points, centred on its parent and overflowing it. */
export function Corona({ sunRadius }: { sunRadius: number }) {
  const size = 2 * sunRadius * CORONA_IMAGE_EXTENT;
  return (
    <Image
      aria-hidden
      source={coronaImage}
      fadeDuration={0}
      style={[
        styles.image,
        { width: size, height: size, marginLeft: -size / 2, marginTop: -size / 2 },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', left: '50%', top: '50%' },
});
