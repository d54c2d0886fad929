import { useStore } from 'zustand';

import { useOptionalSelection } from '../../../components/plans/useSelection';
import { useFormatter } from '../../../components/root/LocaleProvider';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { positionStore } from '../../standIns/location';
import { StoreChoice } from '../StoreChoice';

export default function PositionSection() {
  const { formatCoordinates } = useFormatter();
  const place = useOptionalSelection()?.place;
  return (
    <Card title="Position">
      <Text>{formatCoordinates(useStore(positionStore))}</Text>
      {place && (
        <Button
          variant="secondary"
          label="Move to the selected place"
          onPress={() =>
            positionStore.setState({ lat: place.lat, lon: place.lon, elevationM: place.elevationM })
          }
        />
      )}
      <StoreChoice store={positionStore} field="hasFix" values={[true, false]} />
      <StoreChoice store={positionStore} field="fixDelayMs" values={[0, 5000, 60_000]} />
      <StoreChoice store={positionStore} field="accuracyM" values={[10, 400, 3000]} />
    </Card>
  );
}
