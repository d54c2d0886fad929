import Earth from 'lucide-react-native/icons/earth';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_ZOOM, MIN_ZOOM } from '../../constants/map';
import { zoomCamera, type Camera } from '../../services/map/camera';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Layout';
import { CONTROL_GAP } from './mapLayout';

interface Props {
  camera: Camera;
  onChange: (camera: Camera) => void;
  onShowWholePath: () => void;
  /** Null when no place is selected. */
  onShowSelectedPlace: (() => void) | null;
}

export function CameraControls({ camera, onChange, onShowWholePath, onShowSelectedPlace }: Props) {
  const { t } = useTranslation();
  return (
    <Column style={styles.controls}>
      <IconButton
        icon={Plus}
        label={t('map.zoomIn')}
        isDisabled={camera.zoom >= MAX_ZOOM}
        onPress={() => onChange(zoomCamera(camera, 1))}
      />
      <IconButton
        icon={Minus}
        label={t('map.zoomOut')}
        isDisabled={camera.zoom <= MIN_ZOOM}
        onPress={() => onChange(zoomCamera(camera, -1))}
      />
      <IconButton icon={Earth} label={t('map.wholePath')} onPress={onShowWholePath} />
      {onShowSelectedPlace && (
        <IconButton icon={LocateFixed} label={t('map.myPlace')} onPress={onShowSelectedPlace} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { alignSelf: 'flex-end', gap: CONTROL_GAP },
});
