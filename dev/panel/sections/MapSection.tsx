import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { TILE_MAP_MODES, tileMapStore } from '../../standIns/tileMap';
import { StoreChoice } from '../StoreChoice';

export default function MapSection() {
  return (
    <Card title="Tile map">
      <StoreChoice store={tileMapStore} field="mode" values={TILE_MAP_MODES} />
      <Text variant="caption" color="muted">
        Applies when the map next opens. With noTiles it times out into “Map unavailable”.
      </Text>
    </Card>
  );
}
